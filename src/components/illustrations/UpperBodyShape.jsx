import { G, Path } from "react-native-svg";

import { TORSO } from "@/components/figure/figureParts";
import { useFigureColors } from "@/styles/theme";

import FigureShape from "./FigureShape";

/**
 * The figure down to its hips, with the forearm raised `forearmDeg` above level. `children` are
 * held in the hand: their origin is its centre, and their x axis runs along the forearm.
 */
export default function UpperBodyShape({ offsetDeg = 0, forearmDeg, transform, children }) {
  const { tall } = useFigureColors();
  const { pivot, rotationPerDeg } = TORSO;

  return (
    <G transform={transform}>
      <FigureShape offsetDeg={offsetDeg} />
      <G transform={`rotate(${offsetDeg * rotationPerDeg} ${pivot.x} ${pivot.y})`}>
        <Path
          d="M91.8 318H211.9C213 350 210 390 208 430H100C99 390 95 350 91.8 318Z"
          fill={tall.torso}
        />
        <Path d="M115.4 314H168.3L167 346H119Z" fill={tall.arm} />
        <G transform={`translate(143 345) rotate(${-forearmDeg})`}>
          <Path d="M70 -17L122 -12V12L70 17Z" fill={tall.face} />
          <Path d="M0 24A24 24 0 0 1 0 -24L84 -19V19Z" fill={tall.arm} />
          <G transform="translate(130 0)">
            {children}
            <Path
              d="M-14 -12C-8 -24 8 -22 14 -16C21 -8 21 9 14 16C6 21 -8 18 -14 12Z"
              fill={tall.face}
            />
            <Path
              d="M8 -7H16M8 1H17M7 9H14"
              stroke={tall.neck}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </G>
        </G>
      </G>
    </G>
  );
}
