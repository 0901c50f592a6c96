import { StyleSheet, View } from "react-native";

import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";

/** A control under its `label`. `accessory` goes at the label's end. */
export default function FormField({ label, accessory, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Typography preset="heading" role="heading">
          {label}
        </Typography>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
