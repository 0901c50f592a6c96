import { G, Path } from "react-native-svg";

import { EARBUD_PARTS, HEAD, NECK, TORSO } from "@/components/figure/figureParts";
import { useFigureColors } from "@/styles/theme";

/** The figure as a still SVG group, for use inside an IllustrationFrame. */
export default function FigureShape({
  offsetDeg = 0,
  posture = "tall",
  hasEarbud = false,
  transform,
}) {
  const partColors = useFigureColors()[posture];

  const getRotation = ({ pivot, rotationPerDeg }) =>
    `rotate(${offsetDeg * rotationPerDeg} ${pivot.x} ${pivot.y})`;

  const renderParts = (parts) =>
    parts.map(({ path, color, strokeWidth, opacity }) => (
      <Path
        key={path}
        d={path}
        opacity={opacity}
        fill={strokeWidth ? "none" : partColors[color]}
        stroke={strokeWidth ? partColors[color] : "none"}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    ));

  return (
    <G transform={transform}>
      <G transform={getRotation(NECK)}>
        {renderParts(NECK.parts)}
        <G transform={getRotation(HEAD)}>
          {renderParts(HEAD.parts)}
          {hasEarbud && renderParts(EARBUD_PARTS)}
        </G>
      </G>
      <G transform={getRotation(TORSO)}>{renderParts(TORSO.parts)}</G>
    </G>
  );
}
