import { useWindowDimensions } from "react-native";

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 360;
const MIN_ILLUSTRATION_SIZE = 132;

export function useIsNarrow() {
  return useWindowDimensions().width < NARROW_WIDTH;
}

/** Whether the system's text size calls for stacking what normally stands side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}

/**
 * Returns the side of a square picture that leaves `reservedHeight` of the window for the rest.
 * Where there is too little room, that is 0 if `isOptional`, and else a minimum that scrolls.
 */
export function useIllustrationSize({ maxSize, reservedHeight, isOptional = false }) {
  const { width, height, fontScale } = useWindowDimensions();
  const size = Math.min(maxSize, width - 48, height - reservedHeight * Math.max(1, fontScale));
  if (size >= MIN_ILLUSTRATION_SIZE) return size;
  return isOptional ? 0 : MIN_ILLUSTRATION_SIZE;
}
