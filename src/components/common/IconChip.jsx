import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/sizes";
import { useColors } from "@/styles/theme";

import Icon from "./Icon";
import { TONES } from "./tones";

export default function IconChip({ icon, tone = "info" }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
