import { execSync } from "node:child_process";

/** Playwright launch options for the Chromium in `CHROMIUM_PATH`, or else on the PATH. */
export function getLaunchOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim(),
    // Skia needs WebGL, also on a machine without a GPU. Phones do not hint fonts.
    args: ["--enable-unsafe-swiftshader", "--font-render-hinting=none"],
  };
}
