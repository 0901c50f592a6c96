import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import NavigationHeader from "@/components/common/NavigationHeader";
import RoundButton from "@/components/common/RoundButton";
import { useServices } from "@/hooks/useServices";
import { goBack } from "@/utils/navigation";

import AreaField from "./AreaField";
import DeleteEntryDialog from "./DeleteEntryDialog";
import DiscardChangesGuard from "./DiscardChangesGuard";
import FormLayout from "./FormLayout";
import IntensityField from "./IntensityField";
import NoteField from "./NoteField";
import TimeField from "./TimeField";
import { usePainEntryForm } from "./usePainEntryForm";

/** Edits `entry`, or adds an entry if there is none. */
export default function PainEntryForm({ entry }) {
  const { t } = useTranslation();
  const { notices, painLog, system } = useServices();
  const { control, handleSubmit, formState } = usePainEntryForm(entry);
  // The id belongs to the form, so that a double tap on Save writes the same record twice.
  const [id] = useState(() => entry?.id ?? system.createId());
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  const save = useMutation({
    mutationFn: (values) => painLog.saveEntry({ ...values, id }, entry),
    onSuccess() {
      notices.show("pain.saved", { tone: "success" });
      setIsFinished(true);
    },
  });

  // The previous entry's "saved" notice would seem to be about this one.
  useEffect(() => notices.dismiss(), [notices]);

  // Leaving waits for the render that turns DiscardChangesGuard off.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  function requestDeletion() {
    Keyboard.dismiss();
    setIsDeleteDialogVisible(true);
  }

  return (
    <>
      <FormLayout
        header={
          <NavigationHeader isModal title={t(entry ? "pain.form.editTitle" : "pain.form.newTitle")}>
            {entry && (
              <RoundButton
                icon="trash-outline"
                label={t("pain.form.delete")}
                onPress={requestDeletion}
              />
            )}
          </NavigationHeader>
        }
        footer={
          <>
            {save.isError && <Banner tone="error" message={t("pain.errors.saveFailed")} />}
            <Button
              label={t("pain.form.save")}
              isBusy={save.isPending}
              onPress={handleSubmit((values) => save.mutate(values))}
            />
          </>
        }
      >
        <AreaField control={control} />
        <IntensityField control={control} />
        <NoteField control={control} />
        <TimeField control={control} />
      </FormLayout>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isFinished} />
      {entry && (
        <DeleteEntryDialog
          entry={entry}
          isVisible={isDeleteDialogVisible}
          onClose={() => setIsDeleteDialogVisible(false)}
          onDeleted={() => setIsFinished(true)}
        />
      )}
    </>
  );
}
