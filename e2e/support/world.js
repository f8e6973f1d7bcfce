import { after } from "node:test";
import { openSalon } from "../../tests/support/salon.js";
import { startTestServer } from "../../tests/support/server.js";
import { launchBrowser } from "./browser.js";
import { newUser } from "./user.js";

/** The real server and Chromium, for the tests of one file. */
export async function startWorld(settings) {
    const [server, browser] = await Promise.all([startTestServer(settings), launchBrowser()]);
    after(() => Promise.all([server.stop(), browser.close()]));

    async function visitor(t, path = "/", options = {}) {
        const user = await newUser(t, browser, options);
        await user.page.goto(server.url + path);
        return user;
    }

    /** A salon that is already set up, with its owner signed in. */
    async function owner(t, { browser: options, ...book } = {}) {
        const salon = await openSalon(server, book);
        const her = await visitor(t, "/", options);
        await her.signIn(salon);
        return { her, salon };
    }

    return { server, browser, visitor, owner };
}
