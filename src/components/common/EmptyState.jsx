import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";

import Button from "./Button";
import Message from "./Message";

/** An illustration, a message and at most one `action`, given as Button props. */
export default function EmptyState({ illustration, title, body, action }) {
  return (
    <View style={styles.state}>
      {illustration}
      <Message title={title} body={body} titlePreset="heading" />
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.md,
  },
  action: { maxWidth: "100%", paddingHorizontal: SPACING.xxl },
});
