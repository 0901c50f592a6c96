import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EnterTransition from "@/components/common/EnterTransition";
import RoundButton from "@/components/common/RoundButton";
import Typography from "@/components/common/Typography";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

import ModalOverlay from "./ModalOverlay";

/** `children` scroll, and `footer` stays in view. */
export default function BottomSheet({ isVisible, title, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ModalOverlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      <EnterTransition offsetY={80} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Typography preset="heading" role="heading">
            {title}
          </Typography>
          <RoundButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </EnterTransition>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "90%",
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
