import { View } from "react-native";

import { RADIUS } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

/** `progress` is from 0 to 1, and `label` is for the screen reader. */
export default function ProgressBar({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: "stretch", borderRadius: RADIUS.round, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
