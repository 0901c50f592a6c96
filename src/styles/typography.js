const TEXT_PRESETS = {
  figure: { fontSize: 56, lineHeight: 64, weight: 800, letterSpacing: -1.5, maxScale: 1.25 },
  stat: { fontSize: 40, lineHeight: 48, weight: 800, letterSpacing: -1, maxScale: 1.4 },
  title: { fontSize: 28, lineHeight: 34, weight: 800, letterSpacing: -0.6, maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, weight: 800, letterSpacing: -0.3, maxScale: 1.8 },
  label: { fontSize: 16, lineHeight: 22, weight: 700, maxScale: 2 },
  body: { fontSize: 16, lineHeight: 23, weight: 500, maxScale: 2 },
  control: { fontSize: 14, lineHeight: 20, weight: 700, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500, maxScale: 2 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 700, maxScale: 2 },
  // Tab and chart labels share a fixed width, so they scale less.
  axis: { fontSize: 12, lineHeight: 16, weight: 600, maxScale: 1.15 },
};

const NARROW_SIZES = {
  figure: { fontSize: 46, lineHeight: 52 },
  stat: { fontSize: 32, lineHeight: 40 },
  title: { fontSize: 23, lineHeight: 29 },
  heading: { fontSize: 18, lineHeight: 24 },
  label: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 21 },
};

/** The scale limit for text in bars that do not scroll, which must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.5;

const ARABIC_LINE_HEIGHT_FACTOR = 1.2;

/** Returns the font style of `presetName` in the script of `language`. */
export function getTextStyle(presetName, language, isNarrow = false) {
  const { fontSize, lineHeight, weight, letterSpacing } = {
    ...TEXT_PRESETS[presetName],
    ...(isNarrow && NARROW_SIZES[presetName]),
  };
  if (language === "ar") {
    return {
      fontSize,
      lineHeight: Math.round(lineHeight * ARABIC_LINE_HEIGHT_FACTOR),
      fontFamily: `PlexArabic${Math.min(weight, 700)}`,
    };
  }
  if (language === "ja" || language === "zh-Hans") {
    return { fontSize, lineHeight, fontWeight: weight === 500 ? "400" : "700" };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: `Jakarta${weight}` };
}

export function getMaxFontScale(presetName) {
  return TEXT_PRESETS[presetName].maxScale;
}
