import { Canvas, Circle, DashPathEffect, Group, Path } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { View } from "react-native";
import {
  Easing,
  interpolateColor,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useMirrorStyle } from "@/hooks/localeHooks";
import { useColors, useFigureColors } from "@/styles/theme";

import {
  DISC_RADIUS,
  EARBUD_PARTS,
  FIGURE_CENTER,
  HEAD,
  NECK,
  NEUTRAL_OUTLINE_PATH,
  REFERENCE_LINE_PATH,
  TORSO,
} from "./figureParts";
import Gauge from "./Gauge";
import RotatingGroup from "./RotatingGroup";

const MARGIN = 4;
const DRAWING_SIZE = 320 + 2 * MARGIN;
const DISC_PATH = "M22 160a138 138 0 1 0 276 0a138 138 0 1 0 -276 0Z";
const CROSS_FADE = { duration: 300 };
const BREATH = { duration: 2400, easing: Easing.inOut(Easing.sin) };
const BREATH_RISE = 1.6;

/**
 * The figure that follows the shared value `offsetDeg`. `posture` is "tall", "drifting" or
 * "paused". Reanimated skips its animations when Reduce Motion is on.
 */
export default function LiveFigure({ size, offsetDeg, posture, thresholdDeg, hasEarbud }) {
  const colors = useColors();
  const figureColors = useFigureColors();
  const mirrorStyle = useMirrorStyle();
  const restColors = posture === "paused" ? figureColors.paused : figureColors.tall;
  const driftColors = figureColors.drifting;

  const driftMix = useSharedValue(0);
  const breath = useSharedValue(0);
  const breathTransform = useDerivedValue(() => [{ translateY: -BREATH_RISE * breath.get() }]);
  const referenceOpacity = useDerivedValue(() => 0.45 * (1 - driftMix.get()));
  const outlineOpacity = useDerivedValue(() => 0.6 * driftMix.get());
  const palette = { driftMix, restColors, driftColors };
  const backgroundColor = usePartColor("background", palette);

  useEffect(() => {
    driftMix.set(withTiming(posture === "drifting" ? 1 : 0, CROSS_FADE));
  }, [driftMix, posture]);

  useEffect(() => {
    breath.set(withRepeat(withTiming(1, BREATH), -1, true));
  }, [breath]);

  const renderParts = (parts) =>
    parts.map((part) => <FigurePart key={part.path} part={part} palette={palette} />);

  return (
    <View aria-hidden style={mirrorStyle}>
      <Canvas style={{ width: size, height: size }}>
        <Group transform={[{ scale: size / DRAWING_SIZE }, { translate: [MARGIN, MARGIN] }]}>
          <Circle c={FIGURE_CENTER} r={DISC_RADIUS} color={backgroundColor} />
          <Group clip={DISC_PATH}>
            <Group style="stroke" strokeWidth={2} strokeCap="round">
              <DashPathEffect intervals={[1, 6]} />
              <Path
                path={REFERENCE_LINE_PATH}
                color={restColors.torso}
                opacity={referenceOpacity}
              />
              <Path
                path={NEUTRAL_OUTLINE_PATH}
                color={driftColors.torso}
                opacity={outlineOpacity}
              />
            </Group>
            <Group transform={breathTransform}>
              <RotatingGroup joint={NECK} offsetDeg={offsetDeg}>
                {renderParts(NECK.parts)}
                <RotatingGroup joint={HEAD} offsetDeg={offsetDeg}>
                  {renderParts(HEAD.parts)}
                  {hasEarbud && renderParts(EARBUD_PARTS)}
                </RotatingGroup>
              </RotatingGroup>
              <RotatingGroup joint={TORSO} offsetDeg={offsetDeg}>
                {renderParts(TORSO.parts)}
              </RotatingGroup>
            </Group>
          </Group>
          {posture !== "paused" && (
            <Gauge
              thresholdDeg={thresholdDeg}
              offsetDeg={offsetDeg}
              driftMix={driftMix}
              tallColor={restColors.torso}
              colors={colors}
            />
          )}
        </Group>
      </Canvas>
    </View>
  );
}

function usePartColor(colorName, { driftMix, restColors, driftColors }) {
  const colorRange = [restColors[colorName], driftColors[colorName]];
  return useDerivedValue(() => interpolateColor(driftMix.get(), [0, 1], colorRange));
}

function FigurePart({ part, palette }) {
  const color = usePartColor(part.color, palette);

  return (
    <Path
      path={part.path}
      color={color}
      opacity={part.opacity}
      style={part.strokeWidth ? "stroke" : "fill"}
      strokeWidth={part.strokeWidth}
      strokeCap="round"
    />
  );
}
