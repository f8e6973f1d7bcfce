import { ensureWebBuild } from "./checkout.js";

ensureWebBuild();
await import("./server.js");
