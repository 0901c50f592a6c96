import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADIUS } from "@/constants/sizes";
import { useIsRtl } from "@/hooks/localeHooks";
import { createThemedStyles } from "@/styles/theme";

import ListRow from "./ListRow";

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch from edge to edge. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const travel = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: 160 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.round, backgroundColor: colors.thumb },
}));
