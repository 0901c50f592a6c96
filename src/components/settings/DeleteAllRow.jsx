import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import ListRow from "@/components/common/ListRow";
import ConfirmDialog from "@/components/modals/ConfirmDialog";
import SyncErrorBanner from "@/components/sync/SyncErrorBanner";
import { useServices, useServiceState } from "@/hooks/useServices";

export default function DeleteAllRow() {
  const { t } = useTranslation();
  const { deletion, sync } = useServices();
  const hasCloudCopy = useServiceState("sync", (state) => state.hasCloudCopy);
  const [isOpen, setIsOpen] = useState(false);
  const [isCloudQuestion, setIsCloudQuestion] = useState(false);
  const localDeletion = useMutation({ mutationFn: deletion.deleteAllData });
  // The cloud copy goes first, because the local deletion forgets where it is.
  const cloudDeletion = useMutation({
    mutationFn: sync.deleteCloudCopy,
    onSuccess: () => localDeletion.mutate(),
  });
  const isPending = cloudDeletion.isPending || localDeletion.isPending;

  function openDialog() {
    localDeletion.reset();
    cloudDeletion.reset();
    setIsCloudQuestion(false);
    setIsOpen(true);
  }

  function closeDialog() {
    if (!isPending) setIsOpen(false);
  }

  // Both questions share one dialog, since iOS cannot present a modal while another closes.
  const questionProps = isCloudQuestion
    ? {
        title: t("deleteAll.cloud.title"),
        message: t("deleteAll.cloud.message"),
        confirmLabel: t("deleteAll.cloud.delete"),
        onConfirm: () => cloudDeletion.mutate(),
      }
    : {
        title: t("deleteAll.title"),
        message: t("deleteAll.message"),
        confirmLabel: t("deleteAll.confirm"),
        onConfirm: () => (hasCloudCopy ? setIsCloudQuestion(true) : localDeletion.mutate()),
      };

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t("deleteAll.action")}
        subtitle={t("deleteAll.summary")}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isOpen}
        isBusy={isPending}
        onCancel={closeDialog}
        {...questionProps}
      >
        <SyncErrorBanner error={cloudDeletion.error} />
        {localDeletion.isError && <Banner tone="error" message={t("deleteAll.failed")} />}
        {isCloudQuestion && (
          <Button
            variant="secondary"
            label={t("deleteAll.cloud.keep")}
            isDisabled={isPending}
            onPress={() => localDeletion.mutate()}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
