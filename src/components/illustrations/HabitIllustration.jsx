import { Circle, G, Path } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";

const TICKED_DAYS = [
  { x: 80, y: 220 },
  { x: 117, y: 243 },
  { x: 203, y: 243 },
  { x: 240, y: 220 },
];

/** A ringing bell over a run of days that carries on after a missed one. */
export default function HabitIllustration(frameProps) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame {...frameProps}>
      <G transform="rotate(10 160 130)" strokeLinecap="round">
        <Circle cx={160} cy={66} r={9} fill="none" stroke={tall.hair} strokeWidth={6} />
        <Circle cx={168} cy={188} r={16} fill={colors.driftFill} />
        <Path
          d="M160 73C188 73 203 95 203 122C203 150 208 160 218 172H102C112 160 117 150 117 122C117 95 132 73 160 73Z"
          fill={tall.torso}
        />
        <G fill="none">
          <Path d="M103 175H217" stroke={tall.hair} strokeWidth={13} />
          <Path
            d="M135 126Q142 133 149 126M171 126Q178 133 185 126M152 144Q160 151 168 144"
            stroke={tall.earbud}
            strokeWidth={4}
          />
          <Path
            d="M101 96Q90 116 95 138M219 96Q230 116 225 138"
            stroke={tall.neck}
            strokeWidth={6}
          />
          <Path
            d="M83 86Q68 114 75 144M237 86Q252 114 245 144"
            stroke={tall.neck}
            strokeWidth={6}
            opacity={0.5}
          />
        </G>
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Circle
          cx={160}
          cy={251}
          r={15}
          stroke={tall.neck}
          strokeWidth={3.5}
          strokeDasharray="1 6.85"
        />
        {TICKED_DAYS.map(({ x, y }) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Circle r={17} fill={tall.neck} />
            <Path d="M-7 0L-2 6L7 -5" stroke={tall.earbud} strokeWidth={4} />
          </G>
        ))}
      </G>
    </IllustrationFrame>
  );
}
