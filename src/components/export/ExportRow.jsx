import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useIsPaid } from "@/hooks/useServices";
import { openPaywall } from "@/utils/navigation";

export default function ExportRow() {
  const { t } = useTranslation();
  const isPaid = useIsPaid();

  return (
    <ListRow
      icon="share-outline"
      title={t("export.title")}
      subtitle={t("export.rowSummary")}
      isLocked={!isPaid}
      onPress={() => (isPaid ? router.navigate("/export") : openPaywall("export"))}
    />
  );
}
