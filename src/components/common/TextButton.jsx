import { StyleSheet } from "react-native";

import Touchable from "./Touchable";
import Typography from "./Typography";

export default function TextButton({
  label,
  preset = "label",
  color = "primary",
  isDisabled = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable disabled={isDisabled} style={[styles.button, style]} {...touchableProps}>
      <Typography preset={preset} color={isDisabled ? "textSecondary" : color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: "center", flexShrink: 1 } });
