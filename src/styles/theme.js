import { StyleSheet, useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";
import { FIGURE_COLORS } from "@/constants/figureColors";

const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export function useScheme() {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors() {
  return COLORS[useScheme()];
}

/** Returns `{ tall, drifting, paused }`, each with the colours of the figure's parts. */
export function useFigureColors() {
  return FIGURE_COLORS[useScheme()];
}

/** Returns a hook that gives the style sheet `defineStyles(colors)` for the current scheme. */
export function createThemedStyles(defineStyles) {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}
