import { ActivityIndicator, StyleSheet } from "react-native";

import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/sizes";
import { useColors } from "@/styles/theme";
import { MAX_BAR_FONT_SCALE } from "@/styles/typography";

import Icon from "./Icon";
import { TONES } from "./tones";
import Touchable from "./Touchable";
import Typography from "./Typography";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: TONES.info,
  neutral: TONES.neutral,
  strong: { background: "text", foreground: "card" },
  destructive: { background: "error", foreground: "onPrimary" },
  disabled: { background: "track", foreground: "textSecondary" },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[isDisabled ? "disabled" : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <Typography
        preset="label"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
