import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import ListRow from "@/components/common/ListRow";
import RowGroup from "@/components/common/RowGroup";
import Typography from "@/components/common/Typography";
import BottomSheet from "@/components/modals/BottomSheet";
import { useServices } from "@/hooks/useServices";

import SyncErrorBanner from "./SyncErrorBanner";

/** Says what sync copies and where, before anything leaves the phone. */
export default function SyncSetupSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: sync.turnOn });

  function closeSheet() {
    reset();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t("sync.title")}
      footer={
        <>
          <SyncErrorBanner error={error} />
          <Button
            label={t(`sync.${sync.provider}.turnOn`)}
            isBusy={isPending}
            onPress={() => mutate(undefined, { onSuccess: closeSheet })}
          />
        </>
      }
      onClose={closeSheet}
    >
      <Typography color="textSecondary">{t(`sync.${sync.provider}.intro`)}</Typography>
      <RowGroup isInset>
        <ListRow
          icon="cloud-done-outline"
          title={t("sync.included.title")}
          subtitle={t("sync.included.body")}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t("sync.excluded.title")}
          subtitle={t("sync.excluded.body")}
        />
      </RowGroup>
    </BottomSheet>
  );
}
