import { readFileSync } from "node:fs";
import { join } from "node:path";

const VECTORS_PATH = join(__dirname, "../../server/src/qr-token/test-vectors.json");

/** The vectors that the server's tests also pass, read as data: the app imports no server module. */
export const vectors = JSON.parse(readFileSync(VECTORS_PATH, "utf8"));
