import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { CHART_HEIGHT } from "@/domain/insightsChart";
import { useIsRtl } from "@/hooks/localeHooks";

import AccessibleDays from "./AccessibleDays";
import ChartCanvas from "./ChartCanvas";

// A drag that first leaves this band vertically scrolls the screen instead.
const DRAG_SLOP = [-8, 8];

/** The area of the bars, where a tap or a horizontal drag selects a day. */
export default function ChartPlot({ summary, selectedIndex, onSelect }) {
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(0);

  function selectTouchedDay({ x }) {
    const position = isRtl ? 1 - x / width : x / width;
    onSelect(Math.floor(position * summary.days.length));
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(selectTouchedDay);
  const drag = Gesture.Pan()
    .withTestId("chartDrag")
    .runOnJS(true)
    .activeOffsetX(DRAG_SLOP)
    .failOffsetY(DRAG_SLOP)
    .onUpdate(selectTouchedDay);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        testID="chartPlot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <ChartCanvas summary={summary} width={width} selectedIndex={selectedIndex} />}
        <AccessibleDays days={summary.days} selectedIndex={selectedIndex} onSelect={onSelect} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ plot: { height: CHART_HEIGHT, flexDirection: "row" } });
