import { DARK_COLORS, LIGHT_COLORS } from "./colors";

const SURFACES = ["screen", "card", "inset", "control"];

/** Each text colour with the backgrounds on which the app uses it. */
const TEXT_BACKGROUNDS = {
  text: [...SURFACES, "raised", "selection", "primaryTint", "driftTint", "errorTint"],
  textSecondary: [...SURFACES, "track", "selection", "primaryTint"],
  primary: SURFACES,
  onPrimary: ["primary", "error"],
  onPrimaryTint: ["primaryTint", "card"],
  onHero: ["hero"],
  card: ["text"],
  driftText: [...SURFACES, "driftTint"],
  pain: [...SURFACES, "errorTint"],
  error: [...SURFACES, "errorTint"],
  success: [...SURFACES, "successTint"],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([foreground, backgrounds]) =>
  backgrounds.map((background) => [foreground, background]),
);

/** Returns the WCAG relative luminance of a "#RRGGBB" colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_, colors) => {
  test.each(TEXT_PAIRS)("has a contrast of at least 4.5 for %s on %s", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test("has a contrast of at least 3 for the outlines of controls", () => {
    expect(getContrastRatio(colors.outline, colors.inset)).toBeGreaterThanOrEqual(3);
  });
});
