const TALL = {
  background: "#E8F0FE",
  face: "#93B4F8",
  neck: "#76A0F3",
  hair: "#1E3A8A",
  features: "#1E3A8A",
  torso: "#2563EB",
  arm: "#1D4ED8",
  earbud: "#FFFFFF",
};

const DRIFTING = {
  background: "#FEF3DF",
  face: "#FBCB8B",
  neck: "#F3B468",
  hair: "#7C2D12",
  features: "#7C2D12",
  torso: "#D97706",
  arm: "#B45309",
  earbud: "#FFFFFF",
};

const PAUSED = {
  background: "#F0F2F5",
  face: "#CBD5E1",
  neck: "#B4C0D0",
  hair: "#556378",
  features: "#475569",
  torso: "#94A3B8",
  arm: "#7C8BA1",
  earbud: "#FFFFFF",
};

/** The colours of the figure and the illustrations, by colour scheme and posture state. */
export const FIGURE_COLORS = {
  light: { tall: TALL, drifting: DRIFTING, paused: PAUSED },
  dark: {
    tall: { ...TALL, background: "#182542", hair: "#3156C4", torso: "#3B74F0", arm: "#2A5BD7" },
    drifting: { ...DRIFTING, background: "#33281A", hair: "#9A3F16" },
    paused: { ...PAUSED, background: "#1F2B42", face: "#A5B2C5", neck: "#8E9DB3" },
  },
};
