import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/sizes";
import { useColors } from "@/styles/theme";

import Icon from "./Icon";
import { TONES } from "./tones";

/** A large icon in two concentric discs, for empty and error states. */
export default function IconIllustration({ icon, tone = "info", size = 132 }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.disc, { width: size, backgroundColor: colors[background] }]}>
      <View style={[styles.disc, { width: size * 0.62, backgroundColor: colors.card }]}>
        <Icon name={icon} size={size * 0.32} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
