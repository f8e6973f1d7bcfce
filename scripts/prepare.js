// npm runs this after an install in the checkout, before `npm pack`, and when installing from a git URL.
// The last two need the web build inside the package.
import { existsSync } from "node:fs";
import { ensureWebBuild, EXPO, markInstalled } from "./checkout.js";

const { npm_command: command, npm_config_omit: omitted = "" } = process.env;
const hasToolchain = existsSync(EXPO);

if (hasToolchain && ["ci", "install"].includes(command)) markInstalled();
if (command !== "ci" && (hasToolchain || !omitted.includes("dev"))) ensureWebBuild();
