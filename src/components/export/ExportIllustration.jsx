import { Circle, G, Path, Rect } from "react-native-svg";

import IllustrationFrame from "@/components/illustrations/IllustrationFrame";
import { useColors, useFigureColors } from "@/styles/theme";

/** A page with a share badge. It holds a chart for the `format` "pdf" and a table for "csv". */
export default function ExportIllustration({ size, format }) {
  const colors = useColors();
  const { tall } = useFigureColors();

  return (
    <IllustrationFrame size={size}>
      <Rect x={88} y={66} width={144} height={188} rx={16} fill={colors.card} />
      <G fill="none" strokeWidth={8} strokeLinecap="round">
        {format === "pdf" ? (
          <>
            <Path d="M110 94H160" stroke={tall.torso} />
            <Path
              d="M112 178V150M136 178V138M160 178V144M184 178V128"
              stroke={tall.face}
              strokeWidth={13}
            />
            <Path d="M208 178V118" stroke={tall.torso} strokeWidth={13} />
            <Path d="M110 210H190M110 228H160" stroke={colors.primaryTint} />
          </>
        ) : (
          <G strokeDasharray="22 17">
            <Path d="M110 94H210" stroke={tall.torso} />
            {[121, 148, 175, 202, 229].map((y) => (
              <Path key={y} d={`M110 ${y}H210`} stroke={tall.face} />
            ))}
          </G>
        )}
      </G>
      <Circle cx={226} cy={222} r={38} fill={tall.background} />
      <Circle cx={226} cy={222} r={31} fill={tall.torso} />
      <Path
        d="M226 236V209M214 220L226 208L238 220"
        fill="none"
        stroke={tall.earbud}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </IllustrationFrame>
  );
}
