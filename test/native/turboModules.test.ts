import { basename } from "node:path";

import packageJson from "../../package.json";
import { findCaptures, listFiles, readText } from "./support/projectFiles";
import { appTarget } from "./support/xcodeProject";

const { modulesProvider } = packageJson.codegenConfig.ios;

/** The Swift type of each Objective-C parameter type. */
const SWIFT_TYPES = {
  double: "Double",
  "NSString *": "String",
  "NSString *_Nullable": "String?",
  RCTPromiseRejectBlock: "@escaping PromiseRejecter",
  RCTPromiseResolveBlock: "@escaping PromiseResolver",
  "void (^)(void)": "@escaping @Sendable () -> Void",
};

function readSource(fileName: string) {
  return readText(
    appTarget.sourcePaths.find((path) => basename(path) === fileName),
  );
}

function parseObjcSignature(signature: string) {
  const parts = [...signature.matchAll(/(\w+):\((.+?)\)(\w+)/g)];
  return {
    selector: parts.map(([, label]) => `${label}:`).join(""),
    parameters: parts.map(
      ([, , type, name]) => `${name}: ${SWIFT_TYPES[type]}`,
    ),
  };
}

function listSwiftMethods(source: string) {
  const pattern = /@objc\(([\w:]+)\)\s+static func \w+\(([^{]*)\) \{/g;
  return [...source.matchAll(pattern)].map(([, selector, parameters]) => ({
    selector,
    parameters: parameters.split(",").map((parameter) => parameter.trim()),
  }));
}

test("registers exactly the modules that the specs ask for", () => {
  const specText = listFiles("../src/ios/specs").map(readText).join("\n");

  expect(
    findCaptures(specText, /getEnforcing<Spec>\(\s*"(\w+)"/g).sort(),
  ).toEqual(Object.keys(modulesProvider).sort());
});

// No compiler compares an adapter's @interface with the Swift class behind it.
describe.each(Object.entries(modulesProvider))(
  "%s",
  (moduleName, className) => {
    const adapter = readSource(`${className}.mm`);
    const bridgeName = `${moduleName}Bridge`;
    const bridge = readSource(`${bridgeName.replace("Daydock", "")}.swift`);

    test("is implemented under its registered names", () => {
      expect(adapter).toContain(`@implementation ${className}\n`);
      expect(adapter).toContain(`return @"${moduleName}";`);
    });

    test("declares the class that Swift exports", () => {
      expect(adapter).toContain(`@interface ${bridgeName} : NSObject`);
      expect(bridge).toContain(`@objc(${bridgeName})`);
    });

    test("declares the selectors and parameters that Swift exports", () => {
      const declaredMethods = findCaptures(adapter, /^\+ \(void\)([^;{]+);/gm);

      expect(declaredMethods.map(parseObjcSignature)).toEqual(
        listSwiftMethods(bridge),
      );
    });

    test("forwards each promise method to the Swift method of that name", () => {
      const methods = [
        ...adapter.matchAll(/^- \(void\)([^{]+reject)\n\{([^}]+)\}/gm),
      ];
      const expectedBodies = methods.map(
        ([, signature]) =>
          `[${bridgeName} ${signature.replace(/\(.+?\)/g, "")}];`,
      );
      const splitWords = (text) => text.trim().split(/\s+/);

      expect(methods).not.toEqual([]);
      expect(methods.map(([, , body]) => splitWords(body))).toEqual(
        expectedBodies.map(splitWords),
      );
    });
  },
);
