import { View } from "react-native";

import Icon from "@/components/common/Icon";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import { RADIUS } from "@/constants/sizes";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useServiceState } from "@/hooks/useServices";
import { createThemedStyles } from "@/styles/theme";

/** The figure with a tick, if `reservedHeight` leaves room for it in the window. */
export default function SuccessIllustration({ reservedHeight }) {
  const styles = useStyles();
  const size = useIllustrationSize({
    maxSize: 220,
    reservedHeight: reservedHeight,
    isOptional: true,
  });
  const isEarbudSupported = useServiceState("sensor", (state) => state.isEarbudSupported);

  if (size === 0) return null;

  return (
    <View style={styles.frame}>
      <FigureIllustration size={size} hasEarbud={isEarbudSupported} />
      <View style={styles.badge}>
        <Icon name="checkmark" size={30} color="success" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: "center" },
  badge: {
    position: "absolute",
    bottom: 0,
    end: 0,
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 5,
    borderColor: colors.card,
    backgroundColor: colors.successTint,
  },
}));
