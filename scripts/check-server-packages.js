const { existsSync } = require("node:fs");

if (!existsSync("server/node_modules")) {
	console.error("The server's packages are missing: run `npm ci --prefix server`");
	process.exit(1);
}
