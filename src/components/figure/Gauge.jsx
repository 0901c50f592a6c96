import { Circle, Group, Path } from "@shopify/react-native-skia";
import { interpolateColor, useDerivedValue } from "react-native-reanimated";

import { FIGURE_CENTER } from "./figureParts";
import RotatingGroup, { MAX_OFFSET_DEG, MIN_OFFSET_DEG } from "./RotatingGroup";

const RADIUS = 152;
const HALF_GAP_DEG = 0.8;
const MARKER_JOINT = { pivot: FIGURE_CENTER, rotationPerDeg: 2.6 };
const MARKER_CENTER = { x: FIGURE_CENTER.x, y: FIGURE_CENTER.y - RADIUS };

function getArcPoint(offsetDeg) {
  const angleRad = (offsetDeg * MARKER_JOINT.rotationPerDeg * Math.PI) / 180;
  const x = FIGURE_CENTER.x + RADIUS * Math.sin(angleRad);
  const y = FIGURE_CENTER.y - RADIUS * Math.cos(angleRad);
  return `${x} ${y}`;
}

function getArcPath(startDeg, endDeg) {
  return `M${getArcPoint(startDeg)}A${RADIUS} ${RADIUS} 0 0 1 ${getArcPoint(endDeg)}`;
}

/** The arc over the figure. `driftMix` is a shared value from 0 (tall) to 1 (drifting). */
export default function Gauge({ thresholdDeg, offsetDeg, driftMix, tallColor, colors }) {
  const { driftFill, thumb } = colors;
  const tallOpacity = useDerivedValue(() => 1 - 0.72 * driftMix.get());
  const driftOpacity = useDerivedValue(() => 0.35 + 0.65 * driftMix.get());
  const markerColor = useDerivedValue(() =>
    interpolateColor(driftMix.get(), [0, 1], [tallColor, driftFill]),
  );

  return (
    <>
      <Group style="stroke" strokeWidth={7} strokeCap="round">
        <Path
          path={getArcPath(MIN_OFFSET_DEG, thresholdDeg - HALF_GAP_DEG)}
          color={tallColor}
          opacity={tallOpacity}
        />
        <Path
          path={getArcPath(thresholdDeg + HALF_GAP_DEG, MAX_OFFSET_DEG)}
          color={driftFill}
          opacity={driftOpacity}
        />
      </Group>
      <RotatingGroup joint={MARKER_JOINT} offsetDeg={offsetDeg}>
        <Circle c={MARKER_CENTER} r={10} color={markerColor} />
        <Circle c={MARKER_CENTER} r={6} color={thumb} />
      </RotatingGroup>
    </>
  );
}
