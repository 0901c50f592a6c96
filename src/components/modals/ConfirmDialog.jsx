import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Button from "@/components/common/Button";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

import ModalOverlay from "./ModalOverlay";

/** Asks before a destructive action. `children` go under the message. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ModalOverlay isVisible={isVisible} onClose={onCancel} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stack}>
          <Typography preset="heading" role="heading">
            {title}
          </Typography>
          <Typography color="textSecondary">{message}</Typography>
          {children}
        </ScrollView>
        <View style={styles.stack}>
          <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button variant="neutral" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
        </View>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: "center", paddingHorizontal: SPACING.xl },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "88%",
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  stack: { gap: SPACING.sm },
}));
