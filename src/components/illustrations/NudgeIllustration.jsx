import { G, Path } from "react-native-svg";

import { useFigureColors } from "@/styles/theme";

import FigureShape from "./FigureShape";
import IllustrationFrame from "./IllustrationFrame";

/** A drifting figure that hears a cue. */
export default function NudgeIllustration({ size }) {
  const { drifting } = useFigureColors();

  return (
    <IllustrationFrame size={size} backgroundColor={drifting.background}>
      <G fill="none" stroke={drifting.torso} strokeWidth={6} strokeLinecap="round">
        <Path d="M112 102Q102 118 110 135" />
        <Path d="M96 90Q78 117 92 146" opacity={0.65} />
        <Path d="M80 78Q54 116 74 157" opacity={0.35} />
      </G>
      <FigureShape posture="drifting" offsetDeg={15} hasEarbud />
    </IllustrationFrame>
  );
}
