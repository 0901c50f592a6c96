import { Circle, G, Path, Rect } from "react-native-svg";

import { useFigureColors } from "@/styles/theme";

import FigureShape from "./FigureShape";
import IllustrationFrame from "./IllustrationFrame";

/** A phone on a desk whose camera takes in the head and shoulders. */
export default function PhoneStandIllustration({ size }) {
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame size={size}>
      <Path d="M238 172L106 70Q40 150 76 232Z" fill={tall.face} opacity={0.26} />
      <Path
        d="M106 70L238 172L76 232"
        fill="none"
        stroke={tall.torso}
        strokeOpacity={0.55}
        strokeWidth={2}
        strokeDasharray="1 6"
        strokeLinecap="round"
      />
      <Rect x={65.4} y={262} width={79.2} height={40} fill={tall.torso} />
      <FigureShape transform="translate(4.7 60) scale(0.66)" />
      <Path
        d="M98 260V274H150"
        fill="none"
        stroke={tall.arm}
        strokeWidth={34}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={166} y={236} width={140} height={11} rx={5.5} fill={tall.neck} />
      <Rect x={214} y={246} width={11} height={60} fill={tall.face} />
      <Path
        d="M222 233H258L240 202"
        fill="none"
        stroke={tall.torso}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform="rotate(12 230 232)">
        <Rect x={223} y={160} width={13} height={71} rx={5} fill={tall.hair} />
        <Circle cx={227.5} cy={170} r={2.4} fill={tall.earbud} />
      </G>
    </IllustrationFrame>
  );
}
