import { findCaptures, listFiles, readPlist } from "./support/projectFiles";
import { appTarget, extensionTargets, targets } from "./support/xcodeProject";

const CRITICAL_ALERTS = "com.apple.developer.usernotifications.critical-alerts";

const EXTENSION_POINTS = {
  DeviceActivityMonitor: "com.apple.deviceactivity.monitor-extension",
  ShieldConfigurationDataSource:
    "com.apple.ManagedSettingsUI.shield-configuration-service",
  WidgetBundle: "com.apple.widgetkit-extension",
};

test.each(
  listFiles().filter((path) => /\.(plist|entitlements|xcprivacy)$/.test(path)),
)("%s parses to a dictionary", (path) => {
  expect(Object.keys(readPlist(path))).not.toEqual([]);
});

describe.each(targets)("target $name", ({ sourceText, ...target }) => {
  test("has the App Group exactly if it uses the shared storage", () => {
    const expected = sourceText.includes('InfoDictionaryKey: "DaydockAppGroup"')
      ? "$(DAYDOCK_APP_GROUP)"
      : undefined;

    expect(target.infoPlist.DaydockAppGroup).toBe(expected);
    expect(
      target.entitlements["com.apple.security.application-groups"]?.[0],
    ).toBe(expected);
  });

  test("has Family Controls exactly if it uses Screen Time", () => {
    expect(
      target.entitlements["com.apple.developer.family-controls"] ?? false,
    ).toBe(sourceText.includes("import ManagedSettings"));
  });
});

test.each(extensionTargets)(
  "$name names the extension point and the class of its code",
  ({ infoPlist, sourceText }) => {
    const [, keyword, typeName, baseName] = sourceText.match(
      new RegExp(
        `(class|struct) (\\w+): (${Object.keys(EXTENSION_POINTS).join("|")}) `,
      ),
    );

    expect(infoPlist.NSExtension).toEqual({
      NSExtensionPointIdentifier: EXTENSION_POINTS[baseName],
      NSExtensionPrincipalClass:
        keyword === "class" ? `$(PRODUCT_MODULE_NAME).${typeName}` : undefined,
    });
  },
);

describe("the app", () => {
  const { entitlements, infoPlist, sourceText } = appTarget;

  test.each(["NSAlarmKitUsageDescription", "NFCReaderUsageDescription"])(
    "explains %s",
    (key) => {
      expect(infoPlist[key]).toMatch(/^Daydock .+\.$/);
    },
  );

  // App Store Connect rejects a binary that references PhotoKit without this key.
  test("explains the PhotoKit references of react-native-fs", () => {
    expect(infoPlist.NSPhotoLibraryUsageDescription).toMatch(/^Daydock .+\.$/);
  });

  test("names its scene delegate", () => {
    const [className] = findCaptures(
      sourceText,
      /class (\w+):.*UIWindowSceneDelegate/g,
    );
    const [configuration] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;

    expect(configuration.UISceneDelegateClassName).toBe(
      `$(PRODUCT_MODULE_NAME).${className}`,
    );
  });

  test("supports Live Activities", () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test("runs in the background only for audio", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("reads NFC tags in the one format that the App Store accepts", () => {
    expect(
      entitlements["com.apple.developer.nfc.readersession.formats"],
    ).toEqual(["TAG"]);
  });

  test("may send time-sensitive notifications", () => {
    expect(
      entitlements["com.apple.developer.usernotifications.time-sensitive"],
    ).toBe(true);
  });

  test("has an opt-in entitlements file that adds only critical alerts", () => {
    const defaults = readPlist("Daydock/Daydock.entitlements");

    expect(defaults[CRITICAL_ALERTS]).toBeUndefined();
    expect(readPlist("Daydock/DaydockCriticalAlerts.entitlements")).toEqual({
      ...defaults,
      [CRITICAL_ALERTS]: true,
    });
  });

  test("ships a privacy manifest with no collection and no tracking", () => {
    const path = appTarget.resourcePaths.find((resourcePath) =>
      resourcePath.endsWith("PrivacyInfo.xcprivacy"),
    );

    expect(readPlist(path)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});
