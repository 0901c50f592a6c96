import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";
import { joinLabel } from "@/utils/joinLabel";

import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A pressable row of a RowGroup that starts with a drawing. `children` go under `subtitle`. */
export default function ThumbnailRow({ thumbnail, title, subtitle, children, ...touchableProps }) {
  return (
    <Touchable aria-label={joinLabel(title, subtitle)} style={styles.row} {...touchableProps}>
      {thumbnail}
      <View style={styles.text}>
        <Typography preset="label">{title}</Typography>
        <Typography preset="caption" color="textSecondary">
          {subtitle}
        </Typography>
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, alignItems: "flex-start" },
});
