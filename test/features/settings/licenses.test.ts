import { readFileSync } from "node:fs";

import { dependencies } from "../../../package.json";
import {
  components,
  paragraphs,
} from "../../../src/features/settings/licenses.json";

function readInstalledVersion(name) {
  return JSON.parse(readFileSync(`node_modules/${name}/package.json`, "utf8"))
    .version;
}

test("`npm run licenses` has listed each direct dependency at its installed version", () => {
  const listedIds = components.map(({ name, version }) => `${name}@${version}`);

  const missingIds = Object.keys(dependencies)
    .map((name) => `${name}@${readInstalledVersion(name)}`)
    .filter((id) => !listedIds.includes(id));

  expect(missingIds).toEqual([]);
});

test.each([
  ["Outfit font", "OFL-1.1"],
  ["Material Design Icons font", "Apache-2.0"],
])("the %s is listed under %s", (name, license) => {
  expect(components).toContainEqual(expect.objectContaining({ name, license }));
});

test("each component's text has a copyright notice or a grant", () => {
  const componentsWithoutText = components.filter(({ paragraphIndexes }) =>
    paragraphIndexes.every(
      (index) => !/copyright|hereby granted/i.test(paragraphs[index]),
    ),
  );

  expect(componentsWithoutText).toEqual([]);
});

test("each paragraph is stored once", () => {
  expect(new Set(paragraphs).size).toBe(paragraphs.length);
});

test("the list holds no installation path", () => {
  expect(JSON.stringify({ components, paragraphs })).not.toContain(
    "node_modules",
  );
});
