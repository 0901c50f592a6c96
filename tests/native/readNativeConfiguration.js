import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { inflateRawSync } from "node:zlib";

import { XML } from "expo/config-plugins";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const MANIFEST_NAME = "AndroidManifest.xml";

function runExpoTool(toolPath, args) {
  const output = execFileSync(process.execPath, [require.resolve(toolPath), ...args, "--json"], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(output);
}

/** Returns the app config and, for each platform, the files that its config plugins generate. */
export function readGeneratedConfiguration() {
  const appConfig = runExpoTool("expo/bin/cli", ["config", "--type", "introspect"]);
  return { appConfig, ...appConfig._internal.modResults };
}

/** Returns the Expo modules and React Native libraries that are autolinked for `platform`. */
export function readAutolinking(platform) {
  const runCommand = (command) =>
    runExpoTool("expo/bin/autolinking", [command, "--platform", platform]);
  return {
    expoModules: runCommand("resolve").modules,
    libraries: runCommand("react-native-config").dependencies,
  };
}

/** Reads the deflated manifest of an AAR file. The offsets are those of the ZIP format. */
function readArchivedManifest(archivePath) {
  const archive = fs.readFileSync(archivePath);
  const directoryEntry = archive.subarray(archive.lastIndexOf(MANIFEST_NAME) - 46);
  const fileEntry = archive.subarray(directoryEntry.readUInt32LE(42));
  const dataOffset = 30 + fileEntry.readUInt16LE(26) + fileEntry.readUInt16LE(28);
  return inflateRawSync(fileEntry.subarray(dataOffset)).toString();
}

function readProjectManifests(sourceDirectory) {
  return fs.readdirSync(sourceDirectory, { recursive: true }).flatMap((name) => {
    const filePath = path.join(sourceDirectory, name);
    if (name === path.join("src/main", MANIFEST_NAME)) return fs.readFileSync(filePath, "utf8");
    return name.startsWith("libs") && name.endsWith(".aar") ? readArchivedManifest(filePath) : [];
  });
}

/** Returns the parsed manifests of the libraries in `autolinking`, which Gradle merges. */
export async function readLibraryManifests({ expoModules, libraries }) {
  const projects = [
    ...expoModules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(libraries).map((library) => library.platforms.android),
  ];
  const xmlTexts = projects.flatMap((project) => readProjectManifests(project.sourceDir));
  const documents = await Promise.all(xmlTexts.map((xmlText) => XML.parseXMLAsync(xmlText)));
  return documents.map((document) => document.manifest);
}
