import { Canvas, createPicture, Picture } from "@shopify/react-native-skia";
import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { CHART_HEIGHT } from "@/domain/insightsChart";
import { useIsRtl } from "@/hooks/localeHooks";
import { useColors } from "@/styles/theme";

import { drawChart, layOutChart } from "./drawChart";

const GROWTH_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

/** The chart's drawing. Its bars grow from the baseline whenever the range changes. */
export default function ChartCanvas({ summary, width, selectedIndex }) {
  const colors = useColors();
  const isRtl = useIsRtl();
  const growth = useSharedValue(0);
  const layout = layOutChart(summary, { width, isRtl });
  const picture = useDerivedValue(() => {
    const options = { colors, growth: growth.get(), selectedIndex };
    return createPicture((canvas) => drawChart(canvas, layout, options));
  });

  useLayoutEffect(() => {
    growth.set(0);
    growth.set(withTiming(1, GROWTH_TIMING));
  }, [growth, summary.range]);

  return (
    <View aria-hidden style={styles.backdrop}>
      <Canvas style={{ width, height: CHART_HEIGHT }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: "absolute", pointerEvents: "none" } });
