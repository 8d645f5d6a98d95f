import { fork } from "node:child_process";
import { join } from "node:path";

import { type Browser, chromium } from "playwright-core";

import {
  SAVED_ENTRIES_KEY,
  SAVED_PHONE_KEY,
  type SavedPhone,
} from "../../../dev/preview/browserStorage";
import {
  createPhoneSeed,
  type PhoneOptions,
} from "../../support/createPhoneSeed";
import { findChromium } from "./findChromium";
import { PreviewPhone } from "./PreviewPhone";

/** Room for the panel and the page margins. */
const PAGE_PADDING = { width: 460, height: 48 };
const ACTION_TIMEOUT_MS = 30_000;

interface PreviewOptions extends PhoneOptions {
  /** The phone's screen in points. Defaults to 390 by 844. */
  viewport?: { width: number; height: number };
  colorScheme?: "light" | "dark";
  deviceScaleFactor?: number;
  reducedMotion?: "reduce" | "no-preference";
}

export interface Preview {
  /** Opens the app on a new phone, in its own browser context. */
  openPhone(options?: PreviewOptions): Promise<PreviewPhone>;
  stop(): Promise<void>;
}

async function openPhone(
  browser: Browser,
  url: string,
  options: PreviewOptions,
): Promise<PreviewPhone> {
  const {
    viewport = { width: 390, height: 844 },
    colorScheme = "dark",
    deviceScaleFactor,
    reducedMotion,
  } = options;
  const { phoneState, storageEntries } = createPhoneSeed(options);
  const savedPhone: SavedPhone = {
    state: phoneState,
    isAppOpen: true,
    savedAtMs: null,
  };
  const localStorage = [
    { name: SAVED_PHONE_KEY, value: JSON.stringify(savedPhone) },
    { name: SAVED_ENTRIES_KEY, value: JSON.stringify(storageEntries) },
  ];
  const context = await browser.newContext({
    viewport: {
      width: viewport.width + PAGE_PADDING.width,
      height: viewport.height + PAGE_PADDING.height,
    },
    colorScheme,
    deviceScaleFactor,
    reducedMotion,
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(url).origin, localStorage }],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = new PreviewPhone(await context.newPage());
  await phone.load(`${url}?size=${viewport.width}x${viewport.height}`);
  return phone;
}

/** Starts Chromium, and Vite on a free loopback port. Both end with this process. */
export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = fork(join(__dirname, "serverProcess.mjs"), {
    execArgv: [],
    // Jest sets "test", which would become the app's NODE_ENV.
    env: { ...process.env, NODE_ENV: "development" },
  });
  const url = await new Promise<string>((resolve, reject) => {
    server.once("message", resolve);
    server.once("exit", (exitCode) =>
      reject(new Error(`Vite exited with code ${exitCode}`)),
    );
  });
  return {
    openPhone: (options = {}) => openPhone(browser, url, options),
    async stop() {
      await browser.close();
      server.disconnect();
    },
  };
}
