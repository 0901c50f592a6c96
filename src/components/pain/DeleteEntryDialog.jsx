import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/modals/ConfirmDialog";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useToday } from "@/hooks/useServices";

/** Deletes `entry` after confirmation. `onClose` follows any outcome; `onDeleted` only success. */
export default function DeleteEntryDialog({ entry, isVisible, onClose, onDeleted }) {
  const { t } = useTranslation();
  const { notices, painLog } = useServices();
  const { formatRelativeDate, formatTime, joinDetails } = useFormatters();
  const today = useToday();
  const deletion = useMutation({
    mutationFn: () => painLog.removeEntry(entry),
    onSuccess() {
      notices.show("pain.deleted", { tone: "success" });
      onDeleted?.();
    },
    onError: () => notices.show("pain.errors.deleteFailed", { tone: "error" }),
    onSettled: onClose,
  });
  const description = joinDetails(
    t(`pain.areas.${entry.area}`),
    formatRelativeDate(entry.localDate, today),
    formatTime(entry.at),
  );

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t("pain.confirmDelete.title")}
      message={t("pain.confirmDelete.body", { entry: description })}
      confirmLabel={t("common.delete")}
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
