import { Group } from "@shopify/react-native-skia";
import { useDerivedValue } from "react-native-reanimated";

export const MIN_OFFSET_DEG = -10;
export const MAX_OFFSET_DEG = 30;

/** Turns its children about the pivot of `joint`, following the shared value `offsetDeg`. */
export default function RotatingGroup({ joint, offsetDeg, children }) {
  const { pivot, rotationPerDeg } = joint;
  const transform = useDerivedValue(() => {
    const clampedDeg = Math.min(MAX_OFFSET_DEG, Math.max(MIN_OFFSET_DEG, offsetDeg.get()));
    return [{ rotate: (clampedDeg * rotationPerDeg * Math.PI) / 180 }];
  });

  return (
    <Group origin={pivot} transform={transform}>
      {children}
    </Group>
  );
}
