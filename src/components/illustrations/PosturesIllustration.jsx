import FigureShape from "./FigureShape";
import IllustrationFrame from "./IllustrationFrame";

/** Three equally contented people: one leaning back, one upright and one leaning forward. */
export default function PosturesIllustration(frameProps) {
  return (
    <IllustrationFrame {...frameProps}>
      <FigureShape posture="paused" offsetDeg={-10} transform="translate(-4 98) scale(0.62)" />
      <FigureShape posture="drifting" offsetDeg={16} transform="translate(127 98) scale(0.62)" />
      <FigureShape transform="translate(27 27) scale(0.85)" />
    </IllustrationFrame>
  );
}
