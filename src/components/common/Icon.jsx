import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { useMirrorStyle } from "@/hooks/localeHooks";
import { useColors } from "@/styles/theme";

const DIRECTIONAL_ICON_PATTERN = /forward|back|^open/;

/** A decorative Ionicons glyph in the colour token `color`. */
export default function Icon({ name, size = 20, color = "text" }) {
  const colors = useColors();
  const mirrorStyle = useMirrorStyle();

  return (
    <View aria-hidden style={DIRECTIONAL_ICON_PATTERN.test(name) && mirrorStyle}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
