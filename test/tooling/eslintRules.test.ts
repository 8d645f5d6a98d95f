/**
 * @jest-environment node
 */
import { Linter } from "eslint";

import eslintConfig from "../../eslint.config";

const SOURCE_PATH = "src/core/time/snippet.ts";

/** Returns the messages of the `no-restricted-*` rules for `code` at `filePath`. */
function listViolations(code, filePath = SOURCE_PATH) {
  const messages = new Linter().verify(code, eslintConfig, filePath);
  expect(messages.filter(({ ruleId }) => ruleId === null)).toEqual([]);
  return messages
    .filter(({ ruleId }) => ruleId.includes("no-restricted-"))
    .map(({ message }) => message);
}

test.each([
  "fetch(url);",
  "globalThis.fetch(url);",
  "const { fetch: request } = globalThis;",
  "new XMLHttpRequest();",
  "new WebSocket(url);",
  "new EventSource(url);",
  "fileSystem.uploadFiles(options);",
  'import { downloadFile } from "react-native-fs";',
])("the network API in `%s` is rejected", (code) => {
  expect(listViolations(code)).toContainEqual(
    expect.stringContaining("never uses the network"),
  );
});

test.each([
  "Temporal.Now.instant();",
  "new Intl.PluralRules();",
  "new Intl.RelativeTimeFormat();",
  "new Intl.ListFormat();",
  'new Intl.Locale("en");',
  "values.toSorted();",
])("`%s` is rejected because Hermes lacks it", (code) => {
  expect(listViolations(code)).toContainEqual(
    expect.stringContaining("Hermes does not implement"),
  );
});

test.each([
  "getFullYear",
  "getMonth",
  "getDate",
  "getDay",
  "getHours",
  "getMinutes",
  "getTimezoneOffset",
  "toLocaleTimeString",
])("the local Date method %s is rejected", (methodName) => {
  expect(listViolations(`date.${methodName}();`)).toContainEqual(
    expect.stringContaining("Use src/core/time"),
  );
});

test("a UTC Date method is accepted", () => {
  expect(listViolations("date.getUTCHours();")).toEqual([]);
});

test.each([
  ["src/models/snippet.ts", "../core/time/localTime"],
  ["src/core/snippet.ts", "../atoms/stateAtoms"],
  ["src/ui/snippet.ts", "../hooks/useCommand"],
  ["src/components/snippet.ts", "../features/settings/appVersion"],
  ["src/app/snippet.ts", "../../dev/phone/SimulatedPhone"],
  ["src/features/onboarding/snippet.ts", "../settings/appVersion"],
])("%s may not import %s", (filePath, importPath) => {
  expect(listViolations(`import "${importPath}";`, filePath)).toContainEqual(
    expect.stringContaining("restricted zone"),
  );
});

test("a downward import is accepted", () => {
  expect(
    listViolations('import "../models/Settings";', "src/ui/snippet.ts"),
  ).toEqual([]);
});
