import { ensureInstalled } from "./checkout.js";

ensureInstalled();
