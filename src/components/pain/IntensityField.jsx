import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import Banner from "@/components/common/Banner";
import Card from "@/components/common/Card";
import RoundButton from "@/components/common/RoundButton";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { getIntensityLevel, MAX_INTENSITY } from "@/domain/painEntry";
import { parseIntensity, stepIntensity } from "@/domain/painEntryForm";
import { useFormatters } from "@/hooks/localeHooks";
import { createThemedStyles } from "@/styles/theme";

import FormField from "./FormField";
import TextField from "./TextField";

const SCALE = { min: 0, max: MAX_INTENSITY };

export default function IntensityField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, localizeDigits } = useFormatters();
  const { field, fieldState } = useController({ control, name: "intensity" });
  const { error } = fieldState;
  const label = t("pain.form.intensity", SCALE);
  const intensity = parseIntensity(field.value);
  const level = intensity === null ? null : getIntensityLevel(intensity);

  function applyStep(step) {
    const nextValue = formatNumber(stepIntensity(field.value, step));
    field.onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(nextValue);
  }

  return (
    <FormField label={label}>
      <Card isInset style={styles.card}>
        <View style={styles.stepper}>
          <RoundButton
            isRepeatable
            icon="remove"
            label={t("pain.form.decrease")}
            isDisabled={intensity === SCALE.min}
            style={styles.stepButton}
            onPress={() => applyStep(-1)}
          />
          <TextField
            field={{ ...field, value: localizeDigits(field.value) }}
            preset="stat"
            aria-label={label}
            inputMode="numeric"
            placeholder="–"
            selectTextOnFocus
            isInvalid={Boolean(error)}
            style={styles.input}
          />
          <RoundButton
            isRepeatable
            icon="add"
            label={t("pain.form.increase")}
            isDisabled={intensity === SCALE.max}
            style={styles.stepButton}
            onPress={() => applyStep(1)}
          />
        </View>
        {error ? (
          <Banner tone="error" message={t(`pain.errors.${error.message}`, SCALE)} />
        ) : (
          <Typography preset="caption" color="textSecondary" isCentered>
            {t(level ? `pain.levels.${level}` : "pain.form.intensityHint")}
          </Typography>
        )}
        <View aria-hidden style={styles.meter}>
          {Array.from({ length: MAX_INTENSITY }, (_, index) => (
            <View key={index} style={[styles.segment, index < intensity && styles.filledSegment]} />
          ))}
        </View>
      </Card>
      {level === "severe" && <Banner message={t("pain.form.severeAdvice")} />}
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  stepButton: {
    width: 52,
    height: 52,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  input: { width: 104, minHeight: 64, padding: 0, textAlign: "center" },
  meter: { flexDirection: "row", gap: SPACING.xs, marginTop: SPACING.xs },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.track },
  filledSegment: { backgroundColor: colors.pain },
}));
