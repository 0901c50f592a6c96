import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

import { LIGHT_COLORS } from "@/constants/colors";

import { renderChartPng } from "./renderChartPng";

const SUMMARY = {
  averagePercent: 40,
  days: [
    { heldTallPercent: 80, painEntries: [] },
    { heldTallPercent: 0, painEntries: [] },
    { heldTallPercent: null, painEntries: [{ intensity: 5 }] },
  ],
};
const { card, chartBar, pain } = LIGHT_COLORS;

/** Returns the colour at the centre of each day's slot, in the pixel row `y`. */
function readSlotColors({ y, isRtl = false }) {
  const pngData = Skia.Data.fromBase64(renderChartPng(SUMMARY, isRtl));
  const image = Skia.Image.MakeImageFromEncoded(pngData);
  const pixelFormat = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return [1 / 6, 3 / 6, 5 / 6].map((position) => {
    const rgba = image.readPixels(Math.round(position * image.width()), y, pixelFormat);
    return `#${Buffer.from(rgba.slice(0, 3)).toString("hex").toUpperCase()}`;
  });
}

test("draws a bar only where time was held tall", () => {
  expect(readSlotColors({ y: 500 })).toEqual([chartBar, card, card]);
});

test("draws a 0% day differently from a blank day", () => {
  expect(readSlotColors({ y: 603 })).toEqual([chartBar, chartBar, card]);
});

test("draws a dot under a day with a pain entry", () => {
  expect(readSlotColors({ y: 668 })).toEqual([card, card, pain]);
});

test("mirrors the days in right-to-left", () => {
  expect(readSlotColors({ y: 500, isRtl: true })).toEqual([card, card, chartBar]);
});
