import { DARK_COLORS as colors } from "@/constants/colors";

const NEUTRAL_COLORS = { color: colors.text, tint: colors.border };

/** Always dark, because the Dynamic Island is. Each `symbol` is an SF Symbol that iOS 16 has. */
export const ACTIVITY_THEME = {
  background: colors.card,
  text: colors.text,
  textSecondary: colors.textSecondary,
  brand: colors.primary,
  postures: {
    tall: { symbol: "arrow.up", color: colors.primary, tint: colors.primaryTint },
    drifting: { symbol: "arrow.down.forward", color: colors.driftText, tint: colors.driftTint },
    paused: { symbol: "pause.fill", ...NEUTRAL_COLORS },
    unknown: { symbol: "headphones", ...NEUTRAL_COLORS },
  },
};
