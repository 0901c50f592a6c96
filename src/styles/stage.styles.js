import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/sizes";

/** The layout of onboarding, calibration and the session: a picture over centred text. */
export const stageStyles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl },
  fullWidth: { alignSelf: "stretch" },
});
