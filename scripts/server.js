// The installed command, keeping its data inside the checkout.
import { join } from "node:path";
import { ensureInstalled, ROOT } from "./checkout.js";

ensureInstalled();
process.env.DATA_DIR ||= join(ROOT, ".data");
await import("../server/cli.js");
