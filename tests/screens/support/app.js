// The whole app under a phone's preset, signed in to the real server.
import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { createApi } from "../../../data/api";
import { salonRecords } from "../../support/salon.js";
import { spawnServer } from "../../support/serverProcess.js";
import { disk, folder } from "./fakeFiles";
import { tray } from "./fakeNotifications";

const PASSWORD = "uma senha comprida";

let server;
let App;

configure({ asyncUtilTimeout: 20_000 });

beforeAll(async () => {
    server = await spawnServer(process.execPath, ["server/cli.js"], {
        env: { DATA_DIR: join(folder, "server") },
    });
    process.env.EXPO_PUBLIC_API_URL = server.url;
});

// Required only now, because the app reads the server's address as it loads. Compiling it with a cold cache can take
// minutes on a busy machine, and a hook that awaits nothing has no time limit.
beforeAll(() => {
    App = require("../../../App").default;
});

beforeEach(() => {
    // Syncs and timers update the screens on their own, as on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    Linking.canOpenURL.mockResolvedValue(true);
    Linking.openURL.mockResolvedValue(true);
    Object.assign(tray, { willAllow: true, isAllowed: false, prompts: 0 });
});

afterEach(async () => {
    disk.isFull = false;
    await act(() => require("../../../store/account/session").signOut());
});

afterAll(async () => {
    await server.stop();
    rmSync(folder, { recursive: true });
});

export const find = (name, role = "button") => screen.findByRole(role, { name, disabled: false });

export async function tap(name, role) {
    const control = await find(name, role);
    await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}

export const sees = (text) => screen.findAllByText(text);

export async function menu(entry) {
    await tap("Menu");
    // Reanimated reveals the drawer on the phone's UI thread, which Jest doesn't have.
    const control = screen.getAllByText(entry, { includeHiddenElements: true }).at(-1);
    await act(async () => void fireEvent.press(control));
}

export const changeAppState = (state) =>
    act(async () =>
        AppState.addEventListener.mock.calls.forEach(
            ([event, listener]) => event === "change" && listener(state),
        ),
    );

export const returnToApp = () => changeAppState("active");

/** Signs in, through the screen, to a new salon that holds `records`. Returns that account's API. */
export async function openApp(records = []) {
    const email = `${randomUUID()}@example.com`;
    const { token, ownerId } = await createApi(server.url).signUp({ email, password: PASSWORD });
    const api = createApi(server.url, token);
    const all = [...salonRecords(ownerId), ...records];
    while (all.length > 0) await api.sync({ records: all.splice(0, 200) });

    render(<App />);
    await type("E-mail", email);
    await type("Senha", PASSWORD);
    if (screen.queryByText("Já tenho conta")) await tap("Já tenho conta");
    await tap("Entrar");
    await find("Menu");
    return api;
}
