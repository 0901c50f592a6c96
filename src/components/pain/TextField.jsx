import { useState } from "react";
import { TextInput } from "react-native";

import { RADIUS } from "@/constants/sizes";
import { useTextStyle } from "@/hooks/localeHooks";
import { createThemedStyles, useColors } from "@/styles/theme";
import { getMaxFontScale } from "@/styles/typography";

/** An outlined TextInput, in the text style `preset`, for the `field` of a form controller. */
export default function TextField({
  field: { ref, value, onChange },
  preset,
  isInvalid,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  // iOS draws a TextInput's text off centre when it has a line height.
  const { lineHeight, ...fontStyle } = useTextStyle(preset);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      ref={ref}
      value={value}
      maxFontSizeMultiplier={getMaxFontScale(preset)}
      placeholderTextColor={colors.textSecondary}
      style={[
        styles.input,
        fontStyle,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    color: colors.text,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
