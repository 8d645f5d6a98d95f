const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const { readdirSync } = require("node:fs");

/** A directory may import only from the directories that follow it. */
const LAYERS = [
  "test",
  "dev",
  "src/ios",
  "src/app",
  "src/navigation",
  "src/features",
  "src/components",
  "src/hooks",
  "src/ui",
  "src/atoms",
  "src/core",
  "src/models",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((name) => ({
  target: `src/features/${name}`,
  from: "src/features",
  except: [`./${name}`],
  message: "Features navigate to each other by route name.",
}));

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_MESSAGE = "Daydock never uses the network.";
const HERMES_MESSAGE = "Hermes does not implement this API.";
const LOCAL_DATE_METHOD =
  "/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/";

const restrictedPackages = [
  { name: "zod", message: "Import zod/v3, which bundles no locales." },
  { name: "date-fns", message: "Import one function: date-fns/<name>." },
  {
    name: "@hookform/resolvers/zod",
    message: "Import @hookform/resolvers/standard-schema, which is smaller.",
  },
];

module.exports = [
  { ignores: ["build/**", "coverage/**", "ios/**", "vendor/**"] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin, "simple-import-sort": simpleImportSort },
    settings: {
      "import/resolver": { node: { extensions: [".js", ".ts", ".tsx"] } },
    },
    rules: {
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      // `void promise` marks a promise that is deliberately not awaited.
      "no-void": ["error", { allowAsStatement: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            { target: "dev", from: "src/ios" },
            { target: "index.js", from: ["dev", "test"] },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**", "index.js"],
    rules: {
      "no-restricted-imports": ["error", { paths: restrictedPackages }],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: "Temporal", message: HERMES_MESSAGE },
      ],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, "downloadFile", "uploadFiles"].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
        ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Locale"].map(
          (property) => ({ object: "Intl", property, message: HERMES_MESSAGE }),
        ),
        { property: "toSorted", message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `CallExpression > MemberExpression[property.name=${LOCAL_DATE_METHOD}]`,
          message:
            "Hermes caches the local time zone, so local Date methods are stale after a zone change. Use src/core/time.",
        },
        {
          selector:
            "ImportSpecifier[imported.name=/^(downloadFile|uploadFiles)$/]",
          message: NETWORK_MESSAGE,
        },
      ],
    },
  },
  {
    files: ["src/core/**", "src/models/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["react", "react-native", "react-native-*", "jotai"],
              allowTypeImports: true,
              message: "src/core and src/models do not depend on React.",
            },
          ],
        },
      ],
    },
  },
];
