const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref"
];

async function writeRules(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
  await XML.writeXMLAsync({
    path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: {
      "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } }
    }
  });
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, allowBackup="false" no longer stops a transfer to a new phone. */
module.exports = function withoutDataExtraction(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", writeRules]), referenceRules);
};
