const { version } = require("../package.json");

module.exports = {
  name: "Cemre",
  slug: "cemre-preview",
  version,
  platforms: ["web"],
  web: { favicon: "../assets/icon.png", lang: "tr" },
};
