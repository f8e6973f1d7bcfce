// `npm start` with a sample salon, in a data folder of its own. Each start moves the sample to today.
import { join } from "node:path";
import { ensureWebBuild, ROOT } from "./checkout.js";

const ACCOUNT = { email: "demo@example.com", password: "demonstracao" };

ensureWebBuild();
const { createApi } = await import("../data/api.js");
const { sampleBook, uploadRecords } = await import("./sampleBook.js");

Object.assign(process.env, {
    DATA_DIR: join(process.env.DATA_DIR || join(ROOT, ".data"), "demo"),
    DATABASE_URL: "",
});
const { readSettings, SetupError } = await import("../server/settings.js");
const { startServer } = await import("../server/start.js");

try {
    const { url } = await startServer(readSettings(process.env));
    const visitor = createApi(url);
    const { token, ownerId } = await visitor.signUp(ACCOUNT).catch(() => visitor.signIn(ACCOUNT));
    await uploadRecords(
        createApi(url, token),
        sampleBook({ ownerId, seed: 1, clients: 60, appointments: 600 }),
    );
    console.log(
        `The sample salon is at ${url}\nSign in as ${ACCOUNT.email} with the password ${ACCOUNT.password}`,
    );
} catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
}
