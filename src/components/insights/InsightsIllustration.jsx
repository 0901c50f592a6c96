import { G, Path, Rect } from "react-native-svg";

import IllustrationFrame from "@/components/illustrations/IllustrationFrame";
import { useColors, useFigureColors } from "@/styles/theme";

/** A chart whose last bars are still outlines. */
export default function InsightsIllustration({ size }) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame size={size}>
      <Rect x={66} y={88} width={188} height={144} rx={20} fill={colors.card} />
      <Rect x={86} y={168} width={26} height={44} rx={8} fill={tall.face} />
      <Rect x={127} y={146} width={26} height={66} rx={8} fill={tall.torso} />
      <G fill="none" stroke={tall.face} strokeWidth={3} strokeLinecap="round" strokeDasharray="2 7">
        <Rect x={169} y={130} width={24} height={81} rx={8} />
        <Rect x={210} y={110} width={24} height={101} rx={8} />
      </G>
      <Path
        d="M90 113H138M90 129H110"
        stroke={colors.primaryTint}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
