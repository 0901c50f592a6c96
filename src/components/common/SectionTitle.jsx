import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/sizes";

import Typography from "./Typography";

export default function SectionTitle({ children }) {
  return (
    <Typography preset="heading" role="heading" style={styles.title}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });
