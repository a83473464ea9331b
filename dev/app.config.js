const { expo: releaseConfig } = require("../app.json");

// Plugins only affect the native build, which is always made from the root project.
module.exports = {
  ...JSON.parse(JSON.stringify(releaseConfig).replaceAll("./assets/", "../assets/")),
  platforms: [...releaseConfig.platforms, "web"],
  plugins: [],
  web: { favicon: "../assets/images/icon.png" },
};
