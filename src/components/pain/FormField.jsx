import { StyleSheet, View } from "react-native";

import Banner from "@/components/common/Banner";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";

/** A control between its `label` and its `errorMessage`. `accessory` goes at the label's end. */
export default function FormField({ label, accessory, errorMessage, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Typography preset="heading" role="heading">
          {label}
        </Typography>
        {accessory}
      </View>
      {children}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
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
