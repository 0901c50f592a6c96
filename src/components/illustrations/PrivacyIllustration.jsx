import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";

/** A phone that holds a chart behind a padlock. */
export default function PrivacyIllustration({ size }) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame size={size}>
      <Rect x={92} y={62} width={128} height={260} rx={24} fill={tall.hair} />
      <Rect x={100} y={70} width={112} height={250} rx={17} fill={colors.card} />
      <Rect x={139} y={78} width={34} height={9} rx={4.5} fill={tall.hair} />
      <G fill="none" strokeWidth={9} strokeLinecap="round">
        <Circle cx={156} cy={136} r={27} stroke={colors.primaryTint} />
        <Path d="M156 109a27 27 0 1 1 -23.4 13.5" stroke={tall.torso} />
      </G>
      <G stroke={tall.face} strokeWidth={13} strokeLinecap="round">
        <Path d="M121 258V230M143 258V214M165 258V222M187 258V200" />
      </G>
      <Circle cx={222} cy={200} r={48} fill={tall.background} />
      <Circle cx={222} cy={200} r={41} fill={tall.torso} />
      <Path
        d="M211 196V188a11 11 0 0 1 22 0V196"
        fill="none"
        stroke={tall.earbud}
        strokeWidth={5}
      />
      <Rect x={203} y={194} width={38} height={28} rx={7} fill={tall.earbud} />
      <Path d="M222 205V211" stroke={tall.torso} strokeWidth={5} strokeLinecap="round" />
    </IllustrationFrame>
  );
}
