import { G, Path, Rect } from "react-native-svg";

import { NEUTRAL_OUTLINE_PATH } from "@/components/figure/figureParts";
import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";
import UpperBodyShape from "./UpperBodyShape";

const FIGURE_TRANSFORM = "translate(14 20) scale(0.74)";

/** The figure looking down at a phone, beside the outline of its upright head. */
export default function HeadTiltIllustration(frameProps) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame {...frameProps}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={NEUTRAL_OUTLINE_PATH}
          transform={FIGURE_TRANSFORM}
          stroke={tall.neck}
          strokeWidth={4.5}
          strokeDasharray="1 10"
        />
        <Path
          d="M186 56C210 62 227 80 232 106M221 97L232 107L239 94"
          stroke={colors.driftFill}
          strokeWidth={6}
        />
      </G>
      <UpperBodyShape offsetDeg={22} forearmDeg={38} transform={FIGURE_TRANSFORM}>
        <G transform="rotate(58)">
          <Rect x={-12} y={-76} width={17} height={88} rx={7} fill={tall.hair} />
          <Path
            d="M-28 -62L-40 -68M-30 -44H-44"
            stroke={tall.neck}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
      </UpperBodyShape>
    </IllustrationFrame>
  );
}
