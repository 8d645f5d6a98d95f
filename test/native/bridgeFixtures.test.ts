import { readFileSync } from "node:fs";
import { join } from "node:path";

import ts from "typescript";

const ROOT_DIRECTORY = join(__dirname, "../..");

/** DaydockKit's tests read the same files, so neither side can change alone. */
const FIXTURE_TYPES = [
  ["alarm-plan.json", "models/AlarmPlan", "AlarmPlan"],
  ["alarm-plan-idle.json", "models/AlarmPlan", "AlarmPlan"],
  ["stop-log.json", "models/AlarmPlan", "StopLogEntry[]"],
  ["block-plan.json", "models/BlockPlan", "BlockPlan"],
  ["restrictions.json", "models/BlockPlan", "Restrictions"],
  ["selection.json", "models/BlockGroup", "Selection"],
  ["permission-statuses.json", "models/Permissions", "PermissionStatus[]"],
  [
    "scheduled-alarms.json",
    "core/platform/SystemAlarmScheduler",
    "ScheduledSystemAlarm[]",
  ],
  [
    "live-activities.json",
    "core/platform/LiveActivityController",
    "LiveActivityContent[]",
  ],
];

const getVirtualPath = (fileName) => join(ROOT_DIRECTORY, `${fileName}.ts`);

/**
 * Compiles each fixture as an object literal. Unlike a JSON import, a literal
 * is checked for excess properties and for the members of a string union.
 */
function compileFixtures() {
  const sources = new Map(
    FIXTURE_TYPES.map(([fileName, modulePath, typeName]) => {
      const json = readFileSync(
        join(ROOT_DIRECTORY, "test/fixtures/native", fileName),
        "utf8",
      );
      return [
        getVirtualPath(fileName),
        `export const value: import("./src/${modulePath}").${typeName} = ${json};`,
      ];
    }),
  );
  const options = { strict: true, lib: ["lib.es2022.d.ts"], types: [] };
  const host = ts.createCompilerHost(options);
  host.readFile = (path) => sources.get(path) ?? ts.sys.readFile(path);
  return ts.createProgram([...sources.keys()], options, host);
}

const program = compileFixtures();

test.each(FIXTURE_TYPES)("%s has the type in %s, %s", (fileName) => {
  const diagnostics = program.getSemanticDiagnostics(
    program.getSourceFile(getVirtualPath(fileName)),
  );

  expect(
    diagnostics.map(({ messageText }) =>
      ts.flattenDiagnosticMessageText(messageText, "\n"),
    ),
  ).toEqual([]);
});
