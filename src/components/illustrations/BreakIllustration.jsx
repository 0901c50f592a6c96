import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";

/** A contented mug of tea under a clock with a few minutes marked. */
export default function BreakIllustration(frameProps) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame {...frameProps}>
      <Circle cx={208} cy={106} r={46} fill={tall.earbud} stroke={tall.hair} strokeWidth={8} />
      <Path d="M208 106V70A36 36 0 0 1 239.2 88Z" fill={colors.driftFill} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M174 106H178M238 106H242M208 136V140" stroke={tall.face} strokeWidth={4} />
        <Path d="M208 72V106L192 118" stroke={tall.features} strokeWidth={5} />
        <Path
          d="M106 134C94 120 118 110 106 94M132 134C118 114 146 100 132 78"
          stroke={tall.face}
          strokeWidth={7}
        />
        <Path d="M174 174H188C214 174 212 214 184 214H170" stroke={tall.arm} strokeWidth={13} />
      </G>
      <Rect x={22} y={244} width={276} height={54} fill={tall.face} />
      <Path
        d="M84 150H170Q178 150 178 158V202Q178 238 142 238H112Q76 238 76 202V158Q76 150 84 150Z"
        fill={tall.torso}
      />
      <Path d="M64 235H190Q186 249 168 249H86Q68 249 64 235Z" fill={tall.hair} />
      <Path
        d="M98 186Q106 194 114 186M140 186Q148 194 156 186M118 205Q127 213 136 205"
        fill="none"
        stroke={tall.earbud}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
