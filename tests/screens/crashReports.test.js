import { init } from "@sentry/react-native";
import { act, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { startCrashReports } from "../../device/crashReports";
import { booked } from "../support/salon.js";
import { openApp, sees, tap } from "./support/app";

const mockEnvelopes = [];

// The real SDK, with a transport that keeps what it would have sent.
jest.mock("@sentry/react-native", () => {
    const sentry = jest.requireActual("@sentry/react-native");
    const transport = () => ({
        send: async (envelope) => void mockEnvelopes.push(envelope),
        flush: async () => true,
    });
    return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, transport })) };
});

// The SDK's clean-up timer would keep Jest waiting after the last test.
const startInterval = setInterval;
jest.spyOn(globalThis, "setInterval").mockImplementation((...args) => startInterval(...args).unref());

const reports = () =>
    mockEnvelopes.map(([, [[, event]]]) => [event.exception.values.at(-1).type, event.tags.status]);

test("Sentry starts once, only with a DSN, and gets failures with no name, phone or text", async () => {
    startCrashReports();
    expect(init).not.toHaveBeenCalled();
    process.env.EXPO_PUBLIC_SENTRY_DSN = "http://key@127.0.0.1/1";
    startCrashReports();
    startCrashReports();
    expect(init).toHaveBeenCalledTimes(1);

    Linking.openURL.mockImplementation((link) => Promise.reject(new Error(`Unable to open URL: ${link}`)));
    await openApp(booked());
    await tap(/^Mensagens/, "tab");
    await tap(/^Enviar para/);
    await waitFor(() => expect(reports()).toEqual([["ChatNotOpened", undefined]]));

    // A cursor that the server refuses makes a real sync fail, with the client's record in its body.
    const { writeBook } = require("../../store/runtime/book");
    const { saveClient } = require("../../data/edits/clients");
    await act(async () => {
        await writeBook((tx) => tx.run("UPDATE syncState SET cursor = -1"));
        await writeBook(saveClient, { id: "conceicao", notes: "alérgica" });
    });
    await sees(/^O servidor falhou/);
    await waitFor(() => expect(reports()[1]).toEqual(["ApiError", "400"]));
    await writeBook((tx) => tx.run("UPDATE syncState SET cursor = 0"));

    ErrorUtils.getGlobalHandler()(
        new TypeError("Conceição\nhttps://wa.me/5521987654321?text=Passando"),
        false,
    );
    await waitFor(() => expect(reports()[2]).toEqual(["TypeError", undefined]));

    const sent = JSON.stringify(mockEnvelopes);
    expect(sent).toMatch(/"lineno":\d+/);
    expect(sent).not.toMatch(/Concei|Ávila|987654321|Passando|rgica|wa\.me|Bearer|example\.com/);
});
