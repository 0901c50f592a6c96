const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

async function writeRules(modConfig) {
  const { projectRoot } = modConfig.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, "xml", `${RESOURCE_NAME}.xml`),
    xml: {
      "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
    },
  });
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** Excludes all app data from device transfer, which `allowBackup` does not cover on Android 12+. */
module.exports = function withoutDataExtraction(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", writeRules]), referenceRules);
};
