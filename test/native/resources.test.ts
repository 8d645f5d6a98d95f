import { basename, dirname, parse } from "node:path";

import { BUILT_IN_SOUNDS } from "../../src/core/sounds/builtInSounds";
import { MAX_SELECTION_COUNT } from "../../src/models/BlockGroup";
import { findCaptures, listFiles } from "./support/projectFiles";
import { appTarget, targets } from "./support/xcodeProject";

/** The pod of the icon package copies this font into the app. */
const ICON_FONT_DIRECTORY =
  "../node_modules/@react-native-vector-icons/material-design-icons/fonts";

function listFileNames(paths: string[], extension: string) {
  return paths
    .filter((path) => path.endsWith(extension))
    .map((path) => basename(path))
    .sort();
}

test("puts exactly the built-in sounds at the root of the app bundle", () => {
  expect(listFileNames(appTarget.resourcePaths, ".wav")).toEqual(
    BUILT_IN_SOUNDS.map(({ fileUri }) => fileUri).sort(),
  );
});

test("bundles every font of assets/fonts in the app", () => {
  expect(listFileNames(appTarget.resourcePaths, ".ttf")).toEqual(
    listFileNames(listFiles("../assets/fonts"), ".ttf"),
  );
});

test("states the selection limit of the rules in the picker", () => {
  expect(appTarget.sourceText).toContain(`up to ${MAX_SELECTION_COUNT} apps`);
});

describe.each(targets)("target $name", (target) => {
  const { infoPlist, resourcePaths, sourceText } = target;
  const registeredFonts = infoPlist.UIAppFonts ?? [];

  test("registers exactly the fonts that it bundles", () => {
    const podPaths = target === appTarget ? listFiles(ICON_FONT_DIRECTORY) : [];

    expect([...registeredFonts].sort()).toEqual(
      listFileNames([...resourcePaths, ...podPaths], ".ttf"),
    );
  });

  test("registers every font that its code names", () => {
    const usedFonts = findCaptures(sourceText, /\.custom\("([\w-]+)"/g).map(
      (name) => `${name}.ttf`,
    );

    expect(registeredFonts).toEqual(expect.arrayContaining(usedFonts));
  });

  test("has every image and color that it names", () => {
    const assetNames = resourcePaths
      .filter((path) => path.endsWith(".xcassets"))
      .flatMap((path) => listFiles(path))
      .map((path) => parse(dirname(path)).name);
    const usedNames = [
      ...findCaptures(sourceText, /UI(?:Image|Color)\(named: "(\w+)"/g),
      ...Object.values(infoPlist.UILaunchScreen ?? {}),
    ];

    expect(assetNames).toEqual(expect.arrayContaining(usedNames));
  });
});
