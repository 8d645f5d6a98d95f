import { existsSync } from "node:fs";
import { basename, dirname, join } from "node:path";

import appConfig from "../../app.json";
import packageJson from "../../package.json";
import {
  findCaptures,
  IOS_DIRECTORY,
  listFiles,
  readText,
} from "./support/projectFiles";
import {
  appTarget,
  extensionTargets,
  objects,
  pathsById,
  projectText,
  targets,
} from "./support/xcodeProject";

const isMissing = (path) => !existsSync(join(IOS_DIRECTORY, path));

test("defines every object that it refers to", () => {
  const ids = findCaptures(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids.filter((id) => !(id in objects))).toEqual([]);
});

test("refers only to files that exist, or that CocoaPods generates", () => {
  const paths = [...pathsById.values()].filter(
    (path) => !path.startsWith("Pods/"),
  );

  expect(paths.filter(isMissing)).toEqual([]);
});

test("compiles every source file in a target", () => {
  const sourcePaths = listFiles().filter(
    (path) => /\.(swift|mm?)$/.test(path) && !path.startsWith("DaydockKit/"),
  );

  expect(new Set(targets.flatMap((target) => target.sourcePaths))).toEqual(
    new Set(sourcePaths),
  );
});

test("has every image that an asset catalog names", () => {
  const imagePaths = listFiles()
    .filter((path) => basename(path) === "Contents.json")
    .flatMap((path) =>
      (JSON.parse(readText(path)).images ?? [])
        .filter(({ filename }) => filename)
        .map(({ filename }) => join(dirname(path), filename)),
    );

  expect(imagePaths.filter(isMissing)).toEqual([]);
});

test("keeps DaydockKit free of every framework but Foundation", () => {
  const sourceText = listFiles("DaydockKit/Sources").map(readText).join("\n");

  expect(new Set(findCaptures(sourceText, /^import (\w+)/gm))).toEqual(
    new Set(["Foundation"]),
  );
});

test("builds the app in the shared scheme", () => {
  const scheme = readText(
    "Daydock.xcodeproj/xcshareddata/xcschemes/Daydock.xcscheme",
  );

  expect(
    new Set(findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g)),
  ).toEqual(new Set([appTarget.id]));
});

test("starts the component that app.json names", () => {
  expect(appTarget.sourceText).toContain(`withModuleName: "${appConfig.name}"`);
});

// A later embed phase makes a dependency cycle with the script phases.
test("embeds the extensions directly after the resources", () => {
  const { phaseTypes } = appTarget;

  expect(phaseTypes[phaseTypes.indexOf("PBXResourcesBuildPhase") + 1]).toBe(
    "PBXCopyFilesBuildPhase",
  );
});

describe.each(extensionTargets)("extension $name", (target) => {
  test("is built and embedded by the app", () => {
    expect(appTarget.dependencyIds).toContain(target.id);
    expect(appTarget.embeddedProductIds).toContain(target.productId);
  });

  test("has a bundle id below the app's", () => {
    const bundleId = target.settings.PRODUCT_BUNDLE_IDENTIFIER;

    expect(bundleId.slice(0, bundleId.lastIndexOf("."))).toBe(
      appTarget.settings.PRODUCT_BUNDLE_IDENTIFIER,
    );
  });
});

describe.each(targets)("target $name", (target) => {
  test("has the version of package.json", () => {
    expect(target.settings.MARKETING_VERSION).toBe(packageJson.version);
  });

  test("has the deployment target of the Podfile", () => {
    expect(readText("Podfile")).toContain(
      `platform :ios, "${target.settings.IPHONEOS_DEPLOYMENT_TARGET}"`,
    );
  });

  test.each([
    "CODE_SIGN_ENTITLEMENTS",
    "INFOPLIST_FILE",
    "PRODUCT_BUNDLE_IDENTIFIER",
  ])("has the same %s in Debug and Release", (name) => {
    expect(target.debugSettings[name]).toBe(target.settings[name]);
  });

  test("links DaydockKit exactly if it imports it", () => {
    expect(target.packageNames.includes("DaydockKit")).toBe(
      target.sourceText.includes("import DaydockKit"),
    );
  });

  test("compiles each shared file whose declaration it uses", () => {
    const usedPaths = listFiles("Shared").filter((path) =>
      findCaptures(readText(path), /^(?:enum|struct|func) (\w+)/gm).some(
        (name) => new RegExp(`\\b${name}\\b`).test(target.sourceText),
      ),
    );

    expect(target.sourcePaths).toEqual(expect.arrayContaining(usedPaths));
  });
});
