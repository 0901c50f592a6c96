import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { MODE_ICONS } from "@/constants/icons";
import { getHeldTallPercent } from "@/domain/dailyTotals";
import { useFormatters } from "@/hooks/localeHooks";
import { getSummaryPath } from "@/utils/navigation";

/** A stored session as a row that opens its Summary. */
export default function SessionRow({ session }) {
  const { t } = useTranslation();
  const { formatPercent, formatRoundedDuration, formatTime, joinDetails } = useFormatters();

  return (
    <ListRow
      icon={MODE_ICONS[session.mode]}
      title={joinDetails(formatTime(session.startedAt), formatRoundedDuration(session.durationSec))}
      subtitle={t("units.drifts", { count: session.driftCount })}
      value={formatPercent(getHeldTallPercent(session))}
      onPress={() => router.navigate(getSummaryPath(session))}
    />
  );
}
