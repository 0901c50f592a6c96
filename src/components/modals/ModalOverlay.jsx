import { Modal, Pressable, StyleSheet, View } from "react-native";

import DoubleTapGuard from "@/components/common/DoubleTapGuard";
import { useDirectionStyle } from "@/hooks/localeHooks";
import { createThemedStyles } from "@/styles/theme";

/** A dimmed layer over the screen. A press on it, or Android's back button, calls `onClose`. */
export default function ModalOverlay({ isVisible, onClose, style, children }) {
  const styles = useStyles();
  const directionStyle = useDirectionStyle();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, directionStyle, style]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        {children}
        <DoubleTapGuard />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, alignItems: "center", backgroundColor: colors.scrim },
}));
