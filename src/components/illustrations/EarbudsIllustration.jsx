import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";

const EARBUD_TRANSFORMS = [
  "translate(118 156) rotate(8)",
  "translate(202 156) scale(-1 1) rotate(8)",
];

/** A pair of earbuds under a radio signal. */
export default function EarbudsIllustration({ size }) {
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame size={size}>
      <G fill="none" stroke={tall.neck} strokeWidth={6} strokeLinecap="round">
        <Path d="M147 102Q160 92 173 102" />
        <Path d="M135 87Q160 68 185 87" opacity={0.7} />
        <Path d="M123 72Q160 44 197 72" opacity={0.4} />
      </G>
      {EARBUD_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Ellipse cx={-30} cy={5} rx={17} ry={19} fill={tall.face} />
          <Rect x={6} y={-4} width={23} height={96} rx={11.5} fill={tall.arm} />
          <Circle r={30} fill={tall.torso} />
          <Rect x={-9} y={-11} width={8} height={20} rx={4} fill={tall.earbud} />
        </G>
      ))}
    </IllustrationFrame>
  );
}
