// Draws the icons and splash images in assets/images. Usage: node scripts/generateIcons.js
const path = require("node:path");

const sharp = require("sharp");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const WHITE = "#FFFFFF";
const BLACK = "#000000";
const PRIMARY_COLOR = "#2563EB";
const DARK_PRIMARY_COLOR = "#7AA5FA";

// The shapes are on the wordmark's 24×24 grid. The facets inherit their fill from `shadeColor`.
const MARK_SIZE = 24;
const MARK = `
  <path d="M12 1.5V8" stroke="currentColor" stroke-width="1.8" stroke-linecap="round" />
  <path d="M9.6 7.6H14.4L18 12.2L12 23L6 12.2Z" fill="currentColor" />`;
const FACETS = `
  <path d="M12 7.6H14.4L18 12.2L12 23Z" opacity="0.16" />
  <path d="M6 12.2H18L12 23Z" opacity="0.09" />`;
const CORD = `<path d="M12 -14V1.5" stroke="currentColor" stroke-width="0.45" />`;

// `markScale` is the side of the mark's grid as a fraction of the image's side.
const LAUNCHER = { sizePx: 1024, markScale: 0.72, shapes: CORD + MARK + FACETS };
const SPLASH = { sizePx: 512, markScale: 1, shapes: MARK + FACETS };
const IMAGES = {
  icon: { ...LAUNCHER, background: PRIMARY_COLOR },
  "icon-dark": { ...LAUNCHER, color: DARK_PRIMARY_COLOR, shadeColor: BLACK },
  "icon-tinted": { ...LAUNCHER, shadeColor: BLACK, background: BLACK },
  // Android launchers show only the middle two thirds of an adaptive icon.
  "adaptive-icon": { ...LAUNCHER, markScale: 0.48 },
  "monochrome-icon": { ...LAUNCHER, markScale: 0.44, shapes: MARK },
  "notification-icon": { sizePx: 96, markScale: 0.96, shapes: MARK },
  favicon: { sizePx: 96, markScale: 0.86, shapes: MARK, background: PRIMARY_COLOR },
  splash: SPLASH,
  "splash-dark": { ...SPLASH, color: DARK_PRIMARY_COLOR, shadeColor: BLACK },
};

function createMarkSvg({ sizePx, markScale, shapes, color = WHITE, shadeColor = PRIMARY_COLOR }) {
  const side = MARK_SIZE / markScale;
  const origin = (MARK_SIZE - side) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${side} ${side}" color="${color}" fill="${shadeColor}">
      ${shapes}
    </svg>`;
}

for (const [name, image] of Object.entries(IMAGES)) {
  const { background } = image;
  sharp(Buffer.from(createMarkSvg(image)))
    .flatten(background ? { background } : false)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
