import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useToday } from "@/hooks/useServices";

/** A link to the pain log that says when the last entry was. */
export default function PainLogRow() {
  const { t } = useTranslation();
  const { painLog } = useServices();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const { data: lastEntryDate } = useQuery({
    queryKey: ["lastPainEntryDate"],
    queryFn: painLog.findLastEntryDate,
  });

  return (
    <ListRow
      icon="pulse-outline"
      title={t("pain.title")}
      subtitle={
        lastEntryDate
          ? t("pain.lastEntry", { date: formatRelativeDate(lastEntryDate, today) })
          : t("pain.prompt")
      }
      onPress={() => router.navigate("/pain")}
    />
  );
}
