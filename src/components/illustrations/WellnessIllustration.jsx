import { Path } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import FigureShape from "./FigureShape";
import IllustrationFrame from "./IllustrationFrame";

/** Two people in conversation, under a speech bubble with a heart. */
export default function WellnessIllustration({ size }) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame size={size}>
      <FigureShape transform="translate(2 98) scale(0.64)" />
      <FigureShape posture="paused" transform="translate(318 98) scale(-0.64 0.64)" />
      <Path
        d="M140 50H180A22 22 0 0 1 202 72V88A22 22 0 0 1 180 110H171L160 123L149 110H140A22 22 0 0 1 118 88V72A22 22 0 0 1 140 50Z"
        fill={colors.card}
      />
      <Path
        d="M160 98C148 90 141 83 141 75C141 63 155 60 160 70C165 60 179 63 179 75C179 83 172 90 160 98Z"
        fill={tall.torso}
      />
    </IllustrationFrame>
  );
}
