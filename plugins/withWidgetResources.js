const { withDangerousMod } = require("expo/config-plugins");
const { execFileSync } = require("node:child_process");
const path = require("node:path");

/** Relative to the project root. Xcode bundles every file under targets/widget. */
const OUTPUT_DIRECTORIES = {
  ios: "targets/widget/generated",
  android: "android/app/src/main/assets/widget",
};

function withPlatformResources(expoConfig, platform) {
  return withDangerousMod(expoConfig, [
    platform,
    (config) => {
      const { projectRoot } = config.modRequest;
      const outputDirectory = path.join(projectRoot, OUTPUT_DIRECTORIES[platform]);
      execFileSync(
        process.execPath,
        ["--import", "tsx", "scripts/writeWidgetResources.ts", outputDirectory],
        { cwd: projectRoot, stdio: "inherit" },
      );
      return config;
    },
  ]);
}

/** Gives the widgets their fonts and the snapshots that they draw before the app has written one. */
module.exports = function withWidgetResources(expoConfig) {
  return Object.keys(OUTPUT_DIRECTORIES).reduce(withPlatformResources, expoConfig);
};
