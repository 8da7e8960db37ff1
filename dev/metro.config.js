const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The preview's project root is dev/, and the code that it renders is outside that root.
config.watchFolders = ["src", "assets", "node_modules"].map((directory) =>
	path.resolve(__dirname, "..", directory),
);

module.exports = config;
