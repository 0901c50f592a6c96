import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";

import Button from "./Button";

/** Secondary buttons side by side; they stack if their labels need the room. */
export default function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((buttonProps, index) => (
        <Button key={index} variant="secondary" style={styles.button} {...buttonProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "42%", maxWidth: "100%" },
});
