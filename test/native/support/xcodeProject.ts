import { join } from "node:path";

import { parse as parseProject } from "@bacons/xcode/json";
import {
  flattenBuildSettings,
  parse as parseXcconfig,
} from "@bacons/xcode/xcconfig";

import { readPlist, readText } from "./projectFiles";

export const projectText = readText("Daydock.xcodeproj/project.pbxproj");
const parsedProject = parseProject(projectText);
export const { objects } = parsedProject;
const project = objects[parsedProject.rootObject];

function listFileReferences(id: string, directory: string) {
  const { children, path = "", sourceTree } = objects[id];
  if (sourceTree !== "<group>") {
    return [];
  }
  const fullPath = join(directory, path);
  return children
    ? children.flatMap((childId) => listFileReferences(childId, fullPath))
    : [[id, fullPath]];
}

/** The path of each file reference, without the build products. */
export const pathsById = new Map<string, string>(
  listFileReferences(project.mainGroup, "."),
);

function listConfigurations(owner) {
  return objects[owner.buildConfigurationList].buildConfigurations.map(
    (id) => objects[id],
  );
}

/** Merges the xcconfig file, the project and the target, as Xcode does. */
function readBuildSettings(target, configurationName: string) {
  const [projectConfiguration, targetConfiguration] = [project, target].map(
    (owner) =>
      listConfigurations(owner).find(({ name }) => name === configurationName),
  );
  const xcconfigPath = pathsById.get(
    projectConfiguration.baseConfigurationReference,
  );
  const settings = {
    ...flattenBuildSettings(parseXcconfig(readText(xcconfigPath))),
    ...projectConfiguration.buildSettings,
    ...targetConfiguration.buildSettings,
  };
  const expandVariables = (value) =>
    String(value).replace(/\$\((DAYDOCK_\w+)\)/g, (_, name) =>
      expandVariables(settings[name]),
    );
  return Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [
      name,
      expandVariables(value),
    ]),
  );
}

function readTarget(id: string) {
  const target = objects[id];
  const phases = target.buildPhases.map((phaseId) => objects[phaseId]);
  const listBuildFiles = (phaseType: string) =>
    phases
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files }) => files.map((fileId) => objects[fileId]));
  const listPaths = (phaseType: string) =>
    listBuildFiles(phaseType).map(({ fileRef }) => pathsById.get(fileRef));
  const sourcePaths = listPaths("PBXSourcesBuildPhase");
  const settings = readBuildSettings(target, "Release");
  return {
    id,
    name: target.name,
    productId: target.productReference,
    dependencyIds: target.dependencies.map((key) => objects[key].target),
    phaseTypes: phases.map(({ isa }) => isa),
    embeddedProductIds: listBuildFiles("PBXCopyFilesBuildPhase").map(
      ({ fileRef }) => fileRef,
    ),
    packageNames: listBuildFiles("PBXFrameworksBuildPhase")
      .filter(({ productRef }) => productRef)
      .map(({ productRef }) => objects[productRef].productName),
    sourcePaths,
    sourceText: sourcePaths.map(readText).join("\n"),
    resourcePaths: listPaths("PBXResourcesBuildPhase"),
    settings,
    debugSettings: readBuildSettings(target, "Debug"),
    infoPlist: readPlist(settings.INFOPLIST_FILE),
    entitlements: settings.CODE_SIGN_ENTITLEMENTS
      ? readPlist(settings.CODE_SIGN_ENTITLEMENTS)
      : {},
  };
}

export const targets = project.targets.map(readTarget);
export const appTarget = targets.find(({ name }) => name === "Daydock");
export const extensionTargets = targets.filter(
  (target) => target !== appTarget,
);
