import { RADIUS } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

import Icon from "./Icon";
import Touchable from "./Touchable";

/** An icon-only button. `label` is for the screen reader. */
export default function RoundButton({ icon, label, isDisabled = false, style, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={isDisabled ? "outline" : "text"} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.control,
  },
}));
