/** The colour tokens of chips, pills and banners. */
export const TONES = {
  info: { background: "primaryTint", foreground: "onPrimaryTint" },
  neutral: { background: "control", foreground: "text" },
  plain: { background: "card", foreground: "onPrimaryTint" },
  success: { background: "successTint", foreground: "success" },
  warning: { background: "driftTint", foreground: "driftText" },
  error: { background: "errorTint", foreground: "error" },
};
