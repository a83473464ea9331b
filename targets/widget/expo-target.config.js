const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "MornleafWidgets",
  displayName: config.name,
  bundleIdentifier: ".widgets",
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
