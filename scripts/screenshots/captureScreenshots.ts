// Usage: npm run screenshots -- [pattern]
// The pattern is a regular expression for `<variant>/<scene file name>-<name>`.
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { setTimeout } from "node:timers/promises";

import {
  type Preview,
  startPreview,
} from "../../test/e2e/support/startPreview";
import type { Scene } from "./Scene";
import { VARIANTS } from "./variants";

const SCENE_DIRECTORY = join(__dirname, "scenes");
const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const WORKER_COUNT = 2;

/** Covers the transitions that Reduce Motion does not remove. */
const TRANSITION_MS = 500;

function listCaptures(pattern: RegExp) {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => {
      const scenes: Scene[] = require(join(SCENE_DIRECTORY, fileName)).scenes;
      return scenes.flatMap(({ name, options = {}, prepare }) =>
        Object.entries(VARIANTS).map(([variantName, getOptions]) => ({
          id: `${variantName}/${basename(fileName, ".ts")}-${name}`,
          options: getOptions(options),
          prepare,
        })),
      );
    })
    .filter(({ id }) => pattern.test(id));
}

/** Rejects if the scene is not reached or the preview logs a console error. */
async function captureScene(
  preview: Preview,
  { id, options, prepare }: ReturnType<typeof listCaptures>[number],
) {
  const phone = await preview.openPhone({
    ...options,
    reducedMotion: "reduce",
  });
  try {
    await prepare?.(phone);
    // Moves the pointer off the screen, because a phone has no hover state.
    await phone.page.mouse.move(0, 0);
    await setTimeout(TRANSITION_MS);
  } finally {
    await phone.saveScreenshot(join(OUTPUT_DIRECTORY, `${id}.png`));
    await phone.close();
  }
  if (phone.errors.length > 0) {
    throw new Error(`Console errors:\n${phone.errors.join("\n")}`);
  }
}

async function captureScreenshots(pattern: RegExp) {
  const captures = listCaptures(pattern);
  const captureCount = captures.length;
  const preview = await startPreview();
  let failureCount = 0;

  async function runWorker() {
    for (let capture = captures.shift(); capture; capture = captures.shift()) {
      const { id } = capture;
      await captureScene(preview, capture).catch((error: Error) => {
        failureCount += 1;
        console.error(`${id}: ${error.message}`);
      });
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await preview.stop();
  console.log(`${captureCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void captureScreenshots(new RegExp(process.argv[2] ?? ""));
