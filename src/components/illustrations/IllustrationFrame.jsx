import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { RADIUS } from "@/constants/sizes";
import { useMirrorStyle } from "@/hooks/localeHooks";
import { useFigureColors } from "@/styles/theme";

/** The disc of every illustration. Its SVG children use the figure's coordinates, 22 to 298. */
export default function IllustrationFrame({ size, backgroundColor, children }) {
  const { tall } = useFigureColors();
  const mirrorStyle = useMirrorStyle();
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: backgroundColor ?? tall.background,
  };

  return (
    <View aria-hidden style={[styles.disc, discStyle, mirrorStyle]}>
      <Svg width={size} height={size} viewBox="22 22 276 276">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: RADIUS.round, overflow: "hidden" } });
