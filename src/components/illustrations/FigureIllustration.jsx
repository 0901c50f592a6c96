import { Path } from "react-native-svg";

import { REFERENCE_LINE_PATH } from "@/components/figure/figureParts";
import { useFigureColors } from "@/styles/theme";

import FigureShape from "./FigureShape";
import IllustrationFrame from "./IllustrationFrame";

export default function FigureIllustration({ posture = "tall", hasEarbud = true, ...frameProps }) {
  const partColors = useFigureColors()[posture];

  return (
    <IllustrationFrame {...frameProps}>
      <Path
        d={REFERENCE_LINE_PATH}
        stroke={partColors.torso}
        strokeOpacity={0.45}
        strokeWidth={2}
        strokeDasharray="1 6"
        strokeLinecap="round"
      />
      <FigureShape posture={posture} hasEarbud={hasEarbud} />
    </IllustrationFrame>
  );
}
