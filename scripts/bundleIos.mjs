// Builds the iOS production bundle into build/, checks that it holds no
// development code, and compiles it to Hermes bytecode as a release build does.

import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { relative } from "node:path";
import process from "node:process";

const BUNDLE_PATH = "build/main.jsbundle";
const SOURCE_MAP_PATH = "build/main.jsbundle.map";
const BYTECODE_PATH = "build/main.hbc";
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

const HERMESC_DIRECTORY = "node_modules/hermes-compiler/hermesc";
const HERMESC_PATH =
  process.platform === "darwin"
    ? `${HERMESC_DIRECTORY}/osx-bin/hermesc`
    : `${HERMESC_DIRECTORY}/linux64-bin/hermesc`;

function writeBundle() {
  mkdirSync("build", { recursive: true });
  execFileSync(
    "node_modules/.bin/react-native",
    [
      "bundle",
      "--platform=ios",
      "--dev=false",
      // Xcode's build does not minify for Hermes either.
      "--minify=false",
      "--entry-file=index.js",
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
    ],
    { stdio: "inherit" },
  );
}

function findForbiddenSources() {
  // Metro writes an index map, with one section per module.
  const { sections } = JSON.parse(readFileSync(SOURCE_MAP_PATH, "utf8"));
  return sections
    .flatMap((section) => section.map.sources)
    .map((source) => relative(process.cwd(), source))
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function compileBundle() {
  // -w: hermesc warns about every global that React Native defines at run time.
  execFileSync(
    HERMESC_PATH,
    ["-O", "-w", "-emit-binary", "-out", BYTECODE_PATH, BUNDLE_PATH],
    { stdio: "inherit" },
  );
}

writeBundle();

const forbiddenSources = findForbiddenSources();
if (forbiddenSources.length > 0) {
  console.error(
    `${BUNDLE_PATH} contains development code:\n${forbiddenSources.join("\n")}`,
  );
  process.exit(1);
}

compileBundle();
const sizeBytes = statSync(BYTECODE_PATH).size;
console.log(
  `${BYTECODE_PATH}: ${(sizeBytes / 1e6).toFixed(2)} MB (${sizeBytes} bytes) of Hermes bytecode`,
);
