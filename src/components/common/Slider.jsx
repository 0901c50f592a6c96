import { useRef, useState } from "react";
import { View } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/sizes";
import { useIsRtl } from "@/hooks/localeHooks";
import { createThemedStyles } from "@/styles/theme";

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** An integer slider. `onChange` follows a drag, and `onCommit` gets the value at its end. */
export default function Slider({ label, value, valueText, min, max, step, onChange, onCommit }) {
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(0);
  const leftEdgeX = useRef(0);

  const snapValue = (rawValue) => Math.min(max, Math.max(min, Math.round(rawValue / step) * step));

  function getTouchValue({ nativeEvent }) {
    const fraction =
      (nativeEvent.pageX - leftEdgeX.current - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    return snapValue(min + (isRtl ? 1 - fraction : fraction) * (max - min));
  }

  function startDrag(event) {
    leftEdgeX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    onChange(getTouchValue(event));
    // Returning true keeps an Android scroll view from taking over the drag.
    return true;
  }

  function adjustByStep({ nativeEvent }) {
    const nextValue = snapValue(value + (nativeEvent.actionName === "increment" ? step : -step));
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustByStep}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => onChange(getTouchValue(event))}
      onResponderRelease={(event) => onCommit?.(getTouchValue(event))}
      onResponderTerminate={() => onCommit?.(value)}
    >
      <View style={styles.content}>
        <View style={[styles.track, styles.filledTrack, { flex: value - min }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, styles.emptyTrack, { flex: max - value }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    height: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  track: { height: 6, borderRadius: RADIUS.round },
  filledTrack: { marginEnd: -4, backgroundColor: colors.primary },
  emptyTrack: { marginStart: -4, backgroundColor: colors.track },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 4px 1px ${colors.shadow}`,
  },
}));
