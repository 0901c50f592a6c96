import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { RADIUS } from "@/constants/sizes";
import { useMirrorStyle } from "@/hooks/localeHooks";
import { createThemedStyles, useColors } from "@/styles/theme";

const HEIGHT = 12;
// Beyond this many drifts, the gaps around them would hide the time held tall.
const MAX_SEPARATED_DRIFTS = 12;

/** The rectangle overshoots the bar vertically, so that only its sides show a stroke. */
function getSpanPath({ startOffsetSec, durationSec }) {
  return `M${startOffsetSec} -1h${durationSec}v3h${-durationSec}z`;
}

/** A bar of `totalSec`, filled up to `elapsedSec`, with each drift in amber. */
export default function DriftTimeline({
  totalSec,
  elapsedSec,
  driftSpans,
  openDriftStartSec = null,
}) {
  const styles = useStyles();
  const colors = useColors();
  const mirrorStyle = useMirrorStyle();
  const isSeparated = driftSpans.length <= MAX_SEPARATED_DRIFTS;
  const openSpan = {
    startOffsetSec: openDriftStartSec,
    durationSec: Math.max(0, elapsedSec - openDriftStartSec),
  };

  return (
    <View aria-hidden style={[styles.track, mirrorStyle]}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${Math.max(1, totalSec)} 1`}
        preserveAspectRatio="none"
      >
        <Path
          d={getSpanPath({ startOffsetSec: 0, durationSec: elapsedSec })}
          fill={colors.primary}
        />
        <DriftSpans spans={driftSpans} isSeparated={isSeparated} />
        {openDriftStartSec !== null && <DriftSpans spans={[openSpan]} isSeparated={isSeparated} />}
      </Svg>
    </View>
  );
}

function DriftSpans({ spans, isSeparated }) {
  const colors = useColors();
  const path = spans.map(getSpanPath).join("");

  return (
    <>
      {isSeparated && (
        <Path
          d={path}
          fill="none"
          stroke={colors.card}
          strokeWidth={3}
          vectorEffect="non-scaling-stroke"
        />
      )}
      <Path d={path} fill={colors.driftFill} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: "stretch",
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: colors.track,
  },
}));
