import { Path, Svg } from "react-native-svg";

export default function PlumbBobIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M12 1.5V8" stroke={color} strokeWidth={1.8} strokeLinecap="round" />
      <Path d="M9.6 7.6H14.4L18 12.2L12 23L6 12.2Z" fill={color} />
    </Svg>
  );
}
