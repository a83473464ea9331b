const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");
const path = require("node:path");

const RULES_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withRulesFile(expoConfig) {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
  const rules = { "cloud-backup": { exclude }, "device-transfer": { exclude } };
  return withDangerousMod(expoConfig, [
    "android",
    async (config) => {
      const { platformProjectRoot } = config.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: { "data-extraction-rules": rules },
      });
      return config;
    },
  ]);
}

/**
 * Excludes all app data from Android's cloud backup and device-to-device transfer.
 * From Android 12, `allowBackup: false` alone does not disable the transfer.
 */
module.exports = function withBackupExclusion(expoConfig) {
  return withAndroidManifest(withRulesFile(expoConfig), (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return config;
  });
};
