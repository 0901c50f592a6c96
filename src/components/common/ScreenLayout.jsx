import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/sizes";
import { createThemedStyles, useColors } from "@/styles/theme";

import NoticeArea from "./NoticeArea";

/**
 * The frame of every screen: a fixed `header`, scrolling content, notices and a fixed `footer`,
 * within the safe area. `background` is "screen" or "card". A screen under the tab bar has no
 * `header`. Content that scrolls by itself sets `isScrollable` to false.
 */
export default function ScreenLayout({
  header,
  footer,
  background = "screen",
  isScrollable = true,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = footer ? Math.max(insets.bottom, SPACING.sm) : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header && <View style={[styles.bar, { paddingTop: insets.top }]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.column, styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
      )}
      <NoticeArea />
      <View style={[footer && styles.bar, { paddingBottom }]}>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  bar: { backgroundColor: colors.card },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
}));
