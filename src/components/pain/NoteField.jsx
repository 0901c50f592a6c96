import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "@/components/common/Banner";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { countCharacters, MAX_NOTE_LENGTH } from "@/domain/painEntry";

import FormField from "./FormField";
import TextField from "./TextField";

/** The input has no `maxLength`, which would count UTF-16 units and cut pasted text silently. */
export default function NoteField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "note" });
  const { error } = fieldState;
  const lengths = { length: countCharacters(field.value), max: MAX_NOTE_LENGTH };

  return (
    <FormField
      label={t("pain.form.note")}
      accessory={
        <Typography
          preset="caption"
          color={error ? "error" : "textSecondary"}
          isTabular
          aria-label={t("pain.form.noteCounterLabel", lengths)}
        >
          {t("pain.form.noteCounter", lengths)}
        </Typography>
      }
    >
      <TextField
        field={field}
        preset="body"
        aria-label={t("pain.form.note")}
        placeholder={t("pain.form.notePlaceholder")}
        multiline
        isInvalid={Boolean(error)}
        style={styles.input}
      />
      {error && <Banner tone="error" message={t(`pain.errors.${error.message}`, lengths)} />}
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 100,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: "top",
  },
});
