import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { RADIUS, SPACING } from "@/constants/sizes";
import { useTextStyle } from "@/hooks/localeHooks";
import { useColors, useScheme } from "@/styles/theme";

const INPUT_FORMAT = "YYYY-MM-DDTHH:mm";

/** A `dateTimePicker` that shows the browser's own input where iOS shows its wheels. */
export function createBrowserDateTimePicker() {
  return { InlinePicker };
}

function InlinePicker({ value, maximumDate, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useScheme();
  const { fontFamily, fontSize } = useTextStyle("label");

  function handleChange({ target }) {
    const date = new Date(target.value);
    if (dayjs(date).isValid()) onChange(date);
  }

  return (
    <input
      type="datetime-local"
      aria-label={t("pain.form.time")}
      defaultValue={dayjs(value).format(INPUT_FORMAT)}
      max={dayjs(maximumDate).format(INPUT_FORMAT)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        background: colors.inset,
        color: colors.text,
        colorScheme,
        fontFamily,
        fontSize,
      }}
      onChange={handleChange}
    />
  );
}
