import { ensureWebBuild } from "./checkout.js";

ensureWebBuild();
