import { StyleSheet, View } from "react-native";

import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useTextStyle } from "@/hooks/localeHooks";

// Long text reads better with more leading than the app's short messages have.
const EXTRA_LINE_HEIGHT = 3;

/** A heading over `text`, whose paragraphs are separated by blank lines, or over `children`. */
export default function ArticleSection({ heading, headingPreset = "heading", text, children }) {
  const lineHeight = useTextStyle("body").lineHeight + EXTRA_LINE_HEIGHT;

  return (
    <View style={styles.section}>
      <Typography preset={headingPreset} role="heading">
        {heading}
      </Typography>
      {text?.split("\n\n").map((paragraph) => (
        <Typography key={paragraph} style={{ lineHeight }}>
          {paragraph}
        </Typography>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
