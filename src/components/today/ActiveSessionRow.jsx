import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useSessionStatus } from "@/components/session/useSessionStatus";
import { MODE_ICONS } from "@/constants/icons";
import { useFormatters } from "@/hooks/localeHooks";
import { useSensorIssue } from "@/hooks/useSensorIssue";
import { useServiceState } from "@/hooks/useServices";

/** The state of a session that runs while its screen is closed. */
export default function ActiveSessionRow() {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const view = useServiceState("session");
  const { posture, title, bannerMessage } = useSessionStatus(view, useSensorIssue(view.mode));

  return (
    <ListRow
      icon={MODE_ICONS[view.mode]}
      tone={posture === "tall" ? "success" : "warning"}
      title={title}
      subtitle={bannerMessage ?? t("session.notification.title")}
      value={formatClock(view.elapsedSec)}
      onPress={() => router.navigate("/session")}
    />
  );
}
