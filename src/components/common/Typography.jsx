import { StyleSheet, Text } from "react-native";

import { useTextStyle } from "@/hooks/useLocale";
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
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
