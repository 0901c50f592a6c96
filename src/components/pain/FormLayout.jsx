import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ScreenLayout from "@/components/common/ScreenLayout";
import { SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

// The distance from the caret to the keyboard: room for the footer and for a field's error.
const CARET_CLEARANCE = 150;

/** A screen whose `footer` rides on the keyboard and whose focused field scrolls clear of both. */
export default function FormLayout({ header, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScreenLayout background="card" isScrollable={false} header={header}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        {footer}
      </KeyboardStickyView>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.card,
  },
}));
