const { expo } = require("../app.json");

module.exports = {
  ...expo,
  platforms: [...expo.platforms, "web"],
  icon: `../${expo.icon}`,
  web: { favicon: `../${expo.icon}` },
  // Config plugins and launcher icons apply only to native builds, which use the root project.
  plugins: [],
  android: { package: expo.android.package },
};
