import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/styles/theme";
import { MAX_BAR_FONT_SCALE } from "@/styles/typography";

import Icon from "./Icon";
import { TONES } from "./tones";
import Touchable from "./Touchable";
import Typography from "./Typography";

const TONE_ICONS = {
  info: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  error: "alert-circle",
};

/** The screen reader speaks `announcement`. `action` is `{ icon, label, onPress }`. */
export default function Banner({ message, announcement = message, tone = "info", action }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  useAnnouncement(announcement);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={TONE_ICONS[tone]} color={foreground} />
      <Typography
        preset="captionStrong"
        color={foreground}
        role="alert"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Typography>
      {action && (
        <Touchable aria-label={action.label} style={styles.action} onPress={action.onPress}>
          <Icon name={action.icon} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { alignItems: "center", justifyContent: "center", marginEnd: -SPACING.sm },
});
