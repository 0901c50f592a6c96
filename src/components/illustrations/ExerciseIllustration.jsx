import { G, Path, Rect } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";
import UpperBodyShape from "./UpperBodyShape";

const SPARKLE_PATH = "M0 -12Q2 -2 12 0Q2 2 0 12Q-2 2 -12 0Q-2 -2 0 -12Z";

/** The figure lifting a small dumbbell. */
export default function ExerciseIllustration(frameProps) {
  const colors = useColors();
  const { tall, drifting } = useFigureColors();

  return (
    <IllustrationFrame {...frameProps}>
      <Path d={SPARKLE_PATH} transform="translate(226 122) scale(1.2)" fill={tall.neck} />
      <Path d={SPARKLE_PATH} transform="translate(254 152) scale(0.75)" fill={tall.face} />
      <UpperBodyShape forearmDeg={32} transform="translate(24 14) scale(0.74)">
        <G transform="rotate(20)">
          <Rect x={-6} y={-44} width={12} height={88} fill={tall.hair} />
          {[1, -1].map((side) => (
            <G key={side} transform={`scale(1 ${side})`}>
              <Rect x={-20} y={42} width={40} height={20} rx={7} fill={drifting.torso} />
              <Rect x={-30} y={28} width={60} height={22} rx={8} fill={colors.driftFill} />
            </G>
          ))}
        </G>
      </UpperBodyShape>
    </IllustrationFrame>
  );
}
