import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import Typography from "@/components/common/Typography";
import { MAX_INTENSITY } from "@/domain/painEntry";
import { useFormatters, useMirrorStyle } from "@/hooks/localeHooks";
import { useColors } from "@/styles/theme";

const SIZE = 40;
const STROKE_WIDTH = 4;
const CENTER = SIZE / 2;
const CIRCLE = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** `intensity` inside a ring filled to match. It is not animated, since rows mount on scrolling. */
export default function IntensityRing({ intensity }) {
  const colors = useColors();
  const mirrorStyle = useMirrorStyle();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, mirrorStyle]}>
        <Svg width={SIZE} height={SIZE} fill="none" strokeWidth={STROKE_WIDTH}>
          <Circle {...CIRCLE} stroke={colors.track} />
          {intensity > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors.pain}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * intensity) / MAX_INTENSITY, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      <Typography preset="label" maxFontSizeMultiplier={1.2}>
        {formatNumber(intensity)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
