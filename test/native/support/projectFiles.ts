import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "plist";

export const IOS_DIRECTORY = join(__dirname, "../../../ios");

const GENERATED_DIRECTORY_PATTERN =
  /^(Pods|build|\.build|\.swiftpm)$|\.xc(odeproj|workspace)$/;

/** Every `path` in this module is relative to ios/. */
export function readText(path: string): string {
  return readFileSync(join(IOS_DIRECTORY, path), "utf8");
}

export function readPlist(path: string) {
  return parse(readText(path));
}

/** Lists the files below `directory`, without those that tools generate. */
export function listFiles(directory = "."): string[] {
  return readdirSync(join(IOS_DIRECTORY, directory), { withFileTypes: true })
    .filter(({ name }) => !GENERATED_DIRECTORY_PATTERN.test(name))
    .flatMap((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFiles(path) : [path];
    });
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
