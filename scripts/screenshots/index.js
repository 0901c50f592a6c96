import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { chromium } from "@playwright/test";

import { findLayoutDefects } from "./layoutDefects";
import { getLaunchOptions } from "../preview/chromium";
import { openPreview } from "../preview/previewDriver";
import { servePreview } from "../preview/servePreview";

const USAGE = `Usage: npm run screenshots -- OUTPUT_DIRECTORY [--set NAME]... [--scene NAME]...
  --scene NAME  a file in scripts/screenshots/scenes
  --locale TAG  replaces the language of the sets
  --url URL     uses a running "npm run dev"`;

const PHONE = { width: 390, height: 844 };
const SETS = {
  "en-light": { locale: "en-GB", colorScheme: "light", viewport: PHONE },
  "en-dark": { locale: "en-GB", colorScheme: "dark", viewport: PHONE },
  ar: { locale: "ar", colorScheme: "light", viewport: PHONE },
  "de-small": { locale: "de-DE", colorScheme: "light", viewport: { width: 320, height: 568 } },
};

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const SCENE_NAMES = readdirSync(SCENE_DIRECTORY).map((fileName) => path.parse(fileName).name);

function reportDefect(location, message) {
  console.error(`${location}: ${message}`);
  process.exitCode = 1;
}

/** Runs `scene(driver)` on a fresh install. The driver gains `captureScreen(name)`. */
async function runScene(scene, { browser, url, setName, locale, outputDirectory }) {
  const page = await browser.newPage({
    ...SETS[setName],
    locale,
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  page.setDefaultTimeout(90_000);
  page.on("pageerror", (error) => reportDefect(scene.name, error.message));
  page.on("console", (message) => {
    if (message.type() === "error") reportDefect(scene.name, message.text());
  });

  async function captureScreen(name) {
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(outputDirectory, setName, `${name}.png`) });
    const defects = await page.evaluate(findLayoutDefects, locale.startsWith("ar"));
    defects.forEach((defect) => reportDefect(`${setName}/${name}`, defect));
  }

  await scene({ ...(await openPreview(page, url)), captureScreen });
  await page.close();
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      set: { type: "string", multiple: true, default: Object.keys(SETS) },
      scene: { type: "string", multiple: true, default: SCENE_NAMES },
      locale: { type: "string" },
      url: { type: "string" },
    },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory || !values.set.every((setName) => setName in SETS)) {
    reportDefect("screenshots", `${USAGE}\nSets: ${Object.keys(SETS).join(", ")}`);
    return;
  }

  const scenes = values.scene.flatMap((name) =>
    Object.values(require(path.join(SCENE_DIRECTORY, name))),
  );
  const server = values.url ? null : await servePreview();
  const url = values.url ?? server.url;
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const setName of values.set) {
      mkdirSync(path.join(outputDirectory, setName), { recursive: true });
      const locale = values.locale ?? SETS[setName].locale;
      for (const scene of scenes) {
        await runScene(scene, { browser, url, setName, locale, outputDirectory });
      }
    }
  } finally {
    await browser.close();
    server?.close();
  }
}

captureScreenshots();
