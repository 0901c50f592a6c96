import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { PAIN_AREAS } from "@/domain/painEntry";
import { createThemedStyles } from "@/styles/theme";

import FormField from "./FormField";

export default function AreaField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: "area" });

  return (
    <FormField label={t("pain.form.area")}>
      <View role="radiogroup" aria-label={t("pain.form.area")} style={styles.options}>
        {PAIN_AREAS.map((area) => {
          const isSelected = area === field.value;
          return (
            <Touchable
              key={area}
              role="radio"
              aria-checked={isSelected}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => field.onChange(area)}
            >
              <Typography preset="label" color={isSelected ? "onPrimary" : "text"}>
                {t(`pain.areas.${area}`)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.control,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
