import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "./http/openapi.ts";
import { routes } from "./routes.ts";

const document = JSON.stringify(createOpenApiDocument(routes), null, "\t");
await writeFile(new URL("../openapi.json", import.meta.url), `${document}\n`);
