import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useIsPaid } from "@/hooks/useServices";
import { openPaywall } from "@/utils/navigation";

import ExportForm from "./ExportForm";
import ExportIllustration from "./ExportIllustration";

export default function ExportScreen() {
  const isPaid = useIsPaid();
  return isPaid ? <ExportForm /> : <LockedExport />;
}

/** What a free user finds after a deep link, or after a lapse while the screen is open. */
function LockedExport() {
  const { t } = useTranslation();
  const size = useIllustrationSize({ maxSize: 200, reservedHeight: 360 });

  return (
    <ScreenLayout background="card" header={<NavigationHeader title={t("export.title")} />}>
      <EmptyState
        illustration={<ExportIllustration size={size} format="pdf" />}
        title={t("export.locked.title")}
        body={t("export.locked.body")}
        action={{
          label: t("export.locked.action"),
          variant: "primary",
          onPress: () => openPaywall("export"),
        }}
      />
    </ScreenLayout>
  );
}
