import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/localeHooks";
import { joinLabel } from "@/utils/joinLabel";

/** Returns a function that puts one day of the chart into words for the screen reader. */
export function useDayDescription() {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();

  return function describeDay({ date, heldTallPercent, painEntries }) {
    return joinLabel(
      formatDate(date, "full"),
      heldTallPercent === null
        ? t("insights.day.noCheckIn")
        : t("insights.day.heldTall", { percent: formatPercent(heldTallPercent) }),
      painEntries.length > 0 && t("insights.painEntries", { count: painEntries.length }),
    );
  };
}
