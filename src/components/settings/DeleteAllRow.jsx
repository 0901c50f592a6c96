import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import ListRow from "@/components/common/ListRow";
import Typography from "@/components/common/Typography";
import BottomSheet from "@/components/modals/BottomSheet";
import CloudCopyQuestion from "@/components/sync/CloudCopyQuestion";
import SyncErrorBanner from "@/components/sync/SyncErrorBanner";
import { useServices, useServiceState } from "@/hooks/useServices";

export default function DeleteAllRow() {
  const { t } = useTranslation();
  const { deletion, sync } = useServices();
  const hasCloudCopy = useServiceState("sync", (state) => state.hasCloudCopy);
  const [isOpen, setIsOpen] = useState(false);
  const [includesCloudCopy, setIncludesCloudCopy] = useState(false);
  const localDeletion = useMutation({ mutationFn: deletion.deleteAllData });
  // The cloud copy goes first, because the local deletion forgets where it is.
  const cloudDeletion = useMutation({
    mutationFn: sync.deleteCloudCopy,
    onSuccess: () => localDeletion.mutate(),
  });
  const isPending = cloudDeletion.isPending || localDeletion.isPending;

  function openSheet() {
    localDeletion.reset();
    cloudDeletion.reset();
    setIncludesCloudCopy(false);
    setIsOpen(true);
  }

  function closeSheet() {
    if (!isPending) setIsOpen(false);
  }

  function answerCloudQuestion(isIncluded) {
    if (isPending) return;
    cloudDeletion.reset();
    setIncludesCloudCopy(isIncluded);
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t("deleteAll.action")}
        subtitle={t("deleteAll.summary")}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t("deleteAll.title")}
        footer={
          <>
            <SyncErrorBanner error={cloudDeletion.error} />
            {localDeletion.isError && <Banner tone="error" message={t("deleteAll.failed")} />}
            <Button
              variant="destructive"
              label={t("deleteAll.confirm")}
              isBusy={isPending}
              onPress={() => (includesCloudCopy ? cloudDeletion : localDeletion).mutate()}
            />
            <Button variant="neutral" label={t("common.cancel")} onPress={closeSheet} />
          </>
        }
        onClose={closeSheet}
      >
        <Typography color="textSecondary">{t("deleteAll.message")}</Typography>
        {hasCloudCopy && (
          <CloudCopyQuestion isIncluded={includesCloudCopy} onChange={answerCloudQuestion} />
        )}
      </BottomSheet>
    </>
  );
}
