import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors, useFigureColors } from "@/styles/theme";

import IllustrationFrame from "./IllustrationFrame";

const ENTRIES = [
  { y: 124, radius: 9, lineEndX: 184 },
  { y: 160, radius: 6, lineEndX: 170 },
  { y: 196, radius: 7.5, lineEndX: 158 },
];

/** A notebook with three pain entries, and a pencil. */
export default function NotebookIllustration({ size }) {
  const colors = useColors();
  const { tall, drifting } = useFigureColors();

  return (
    <IllustrationFrame size={size} backgroundColor={colors.primaryTint}>
      <G transform="rotate(-6 150 160)">
        <Rect x={84} y={78} width={132} height={168} rx={18} fill={tall.torso} />
        <Rect x={91} y={84} width={118} height={150} rx={13} fill={tall.earbud} />
        <Path
          d="M114 70V92M138 70V92M162 70V92M186 70V92"
          stroke={tall.hair}
          strokeWidth={7}
          strokeLinecap="round"
        />
        {ENTRIES.map(({ y, radius, lineEndX }) => (
          <G key={y} strokeWidth={6} strokeLinecap="round">
            <Circle cx={114} cy={y} r={radius} fill={colors.pain} />
            <Path d={`M135 ${y - 5}H${lineEndX}`} stroke={tall.neck} />
            <Path d={`M135 ${y + 6}H${lineEndX - 14}`} stroke={tall.face} opacity={0.5} />
          </G>
        ))}
      </G>
      <G transform="translate(188 208) rotate(32)">
        <Path d="M-10 -22L0 0L10 -22Z" fill={drifting.face} />
        <Path d="M-3.6 -8L0 0L3.6 -8Z" fill={tall.features} />
        <Rect x={-10} y={-122} width={20} height={30} rx={7} fill={tall.hair} />
        <Rect x={-10} y={-104} width={20} height={82} fill={colors.driftFill} />
        <Rect x={3} y={-104} width={7} height={82} fill={drifting.torso} />
        <Rect x={-10} y={-108} width={20} height={7} fill={tall.face} />
      </G>
    </IllustrationFrame>
  );
}
