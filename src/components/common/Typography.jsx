import { Platform, StyleSheet, Text } from "react-native";

import { useTextStyle } from "@/hooks/localeHooks";
import { useColors } from "@/styles/theme";
import { getMaxFontScale } from "@/styles/typography";

/** All text. `preset` names a text style and `color` a colour token. */
export default function Typography({
  preset = "body",
  color = "text",
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  const textStyle = useTextStyle(preset);

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(preset)}
      style={[
        styles.text,
        textStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS aligns text with the layout direction only if told "left", which it then mirrors.
  text: { flexShrink: 1, maxWidth: "100%", textAlign: Platform.select({ ios: "left" }) },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
