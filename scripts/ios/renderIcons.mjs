// Renders the app icon, the launch image and the shield icon from one SVG.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { chromium } from "playwright-core";

const WITHOUT_BACKGROUND = "#background { display: none }";
const INDIGO_DOCK =
  "svg { --highlight: #C9C3FF; --base: #7A6FF0; --edge: #5850AD; --glyph: #1B1460 }";

const IMAGES = [
  {
    // App Store Connect refuses an icon with an alpha channel.
    path: "ios/Daydock/Images.xcassets/AppIcon.appiconset/AppIcon.png",
    sizePx: 1024,
    isTransparent: false,
    style: "",
  },
  {
    path: "ios/Daydock/Images.xcassets/LaunchDock.imageset/LaunchDock@3x.png",
    sizePx: 540,
    isTransparent: true,
    style: WITHOUT_BACKGROUND,
  },
  {
    path: "ios/DaydockShield/Images.xcassets/ShieldDock.imageset/ShieldDock@3x.png",
    sizePx: 300,
    isTransparent: true,
    style: WITHOUT_BACKGROUND + INDIGO_DOCK,
  },
];

const svg = readFileSync("assets/icon/app-icon.svg", "utf8");
const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
});
try {
  for (const { path, sizePx, isTransparent, style } of IMAGES) {
    const page = await browser.newPage({
      viewport: { width: sizePx, height: sizePx },
    });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: isTransparent });
  }
} finally {
  await browser.close();
}
