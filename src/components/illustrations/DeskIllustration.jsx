import { G, Path, Rect } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";
import UpperBodyShape from "./UpperBodyShape";

/** The figure at a desk, with the top of the screen level with its eyes. */
export default function DeskIllustration(frameProps) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame {...frameProps}>
      <Rect
        x={56}
        y={168}
        width={17}
        height={110}
        rx={8.5}
        fill={tall.neck}
        transform="rotate(-4 64 220)"
      />
      <Rect x={214} y={238} width={11} height={60} fill={tall.face} />
      <Rect x={146} y={232} width={152} height={10} rx={5} fill={tall.neck} />
      <Path d="M224 170H236L239 226H221Z" fill={tall.face} />
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path d="M212 229H248M164 229H196" stroke={tall.hair} strokeWidth={6} />
        <Path
          d="M198 108L262 100V186L198 176Z"
          fill={tall.earbud}
          stroke={tall.hair}
          strokeWidth={7}
        />
        <Path d="M210 125L234 123" stroke={tall.torso} strokeWidth={6} />
        <Path d="M210 141H250M210 156L242 158" stroke={tall.face} strokeWidth={5} />
        <Path
          d="M142 104H188"
          stroke={colors.driftFill}
          strokeWidth={4.5}
          strokeDasharray="0.5 10"
        />
      </G>
      <UpperBodyShape forearmDeg={3} transform="translate(29 48) scale(0.5)" />
      <Path d="M79 258H170Q194 258 194 282V300H79Z" fill={tall.hair} />
    </IllustrationFrame>
  );
}
