import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import ConfirmDialog from "@/components/modals/ConfirmDialog";
import { useServices } from "@/hooks/useServices";

import SyncErrorBanner from "./SyncErrorBanner";

export default function DeleteCloudCopyRow() {
  const { t } = useTranslation();
  const { notices, sync } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: sync.deleteCloudCopy,
    onSuccess: () => notices.show("sync.deleteCopy.done", { tone: "success" }),
  });

  function cancelDeletion() {
    if (isPending) return;
    reset();
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t("sync.deleteCopy.action")}
        subtitle={t("sync.deleteCopy.summary")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("sync.deleteCopy.title")}
        message={t("sync.deleteCopy.message")}
        confirmLabel={t("common.delete")}
        isBusy={isPending}
        onConfirm={() => mutate()}
        onCancel={cancelDeletion}
      >
        <SyncErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
