import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { ROOT } from "../../scripts/checkout.js";
import { tempFolder } from "../support/storage.js";

/** Without a PATH there is no npm, so an install fails at once. */
const call = (cwd, name) =>
    execFileSync(process.execPath, ["-e", `import("./scripts/checkout.js").then((m) => m.${name}())`], {
        cwd,
        env: { PATH: cwd },
        stdio: "pipe",
    });

test("a moved checkout stays installed, until its lock file changes", () => {
    const [here, there] = [join(tempFolder(), "here"), join(tempFolder(), "there")];
    mkdirSync(here);
    cpSync(join(ROOT, "scripts"), join(here, "scripts"), { recursive: true });
    writeFileSync(join(here, "package-lock.json"), "{}");
    call(here, "markInstalled");
    renameSync(here, there);
    call(there, "ensureInstalled");
    writeFileSync(join(there, "package-lock.json"), "{ }");
    assert.throws(() => call(there, "ensureInstalled"), /Installing dependencies/);
});

test("a failed install names the build tools that are missing", () => {
    const folder = tempFolder();
    cpSync(join(ROOT, "scripts"), join(folder, "scripts"), { recursive: true });
    writeFileSync(join(folder, "package-lock.json"), "{}");
    const addTool = (name) => writeFileSync(join(folder, name), "#!/bin/sh\n", { mode: 0o755 });
    addTool("make");
    assert.throws(() => call(folder, "ensureInstalled"), /this machine lacks: python3, c\+\+\./);
    for (const name of ["python3", "c++"]) addTool(name);
    assert.throws(() => call(folder, "ensureInstalled"), /npm gives the reason above/);
});
