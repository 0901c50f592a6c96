import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";

import Typography from "./Typography";

/** A centred heading with a sentence under it. */
export default function Message({ title, body, titlePreset = "title", titleColor = "text" }) {
  return (
    <View style={styles.message}>
      <Typography preset={titlePreset} color={titleColor} role="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {body}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: "stretch", gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
