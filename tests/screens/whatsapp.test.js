import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { appointment, booked, client, tomorrowAt } from "../support/salon.js";
import { changeAppState, find, menu, openApp, sees, tap } from "./support/app";
import { disk, secrets } from "./support/fakeFiles";

const REMINDER = /^Oi, Conceição! Tudo bem\? .* às 14h \(Manicure\)\.\nPosso confirmar\? .* 😊$/;
const OPENED = /^Você abriu a conversa de/;

const openedLinks = () => Linking.openURL.mock.calls.map(([link]) => link);
const textOf = (link) => decodeURIComponent(link.split("text=")[1]);
const loggedRows = () =>
    require("../../store/runtime/book").readBook((sql) => sql.records("SELECT data FROM messageLog"));

async function readyToRemind() {
    await openApp(booked());
    await tap("Mensagens, 1 para enviar", "tab");
    await find("Enviar para Conceição D'Ávila");
}

test("one tap opens the wa.me link, with the row already in the log", async () => {
    let rowsAtOpening;
    Linking.openURL.mockImplementation(async () => (rowsAtOpening = await loggedRows()));
    await readyToRemind();
    expect(JSON.parse(secrets.get("session")).token).toMatch(/^[\w-]{43}$/);
    await tap(/^Enviar para/);
    await sees(OPENED);
    expect(Linking.canOpenURL).toHaveBeenCalledWith("whatsapp://send");
    expect(openedLinks()).toEqual([expect.stringMatching(/^https:\/\/wa\.me\/5521987654321\?text=[^ ]+$/)]);
    expect(textOf(openedLinks()[0])).toMatch(REMINDER);
    expect(rowsAtOpening).toMatchObject([{ kind: "reminder", text: textOf(openedLinks()[0]) }]);
});

test("a false no from canOpenURL still opens WhatsApp, by its own scheme", async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    await readyToRemind();
    await tap(/^Enviar para/);
    await sees(OPENED);
    expect(openedLinks()).toEqual([expect.stringMatching(/^whatsapp:\/\/send\?phone=5521987654321&text=/)]);
    expect(setStringAsync).not.toHaveBeenCalled();
});

test("with WhatsApp missing the text is copied, a toast says so, and nothing is stamped", async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    Linking.openURL.mockImplementation((link) => Promise.reject(new Error(`Unable to open URL: ${link}`)));
    await readyToRemind();
    await tap(/^Enviar para/);
    await sees("WhatsApp não encontrado neste aparelho. A mensagem foi copiada.");
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(REMINDER));
    await find(/^Enviar para/);
    expect([await loggedRows(), screen.queryByText(OPENED)]).toEqual([[], null]);
});

test("a full disk doesn't keep her from the chat", async () => {
    await readyToRemind();
    disk.isFull = true;
    await tap(/^Enviar para/);
    await sees(/^Não deu para registrar/);
    await waitFor(() => expect(openedLinks()).toHaveLength(1));
});

test.each([
    [true, "https://wa.me/?text="],
    [false, "whatsapp://send?text="],
])("a chat that she picks has no number in its link (WhatsApp declared: %s)", async (isDeclared, start) => {
    Linking.canOpenURL.mockResolvedValue(isDeclared);
    await openApp([client("ana", "Ana"), appointment("a", "ana", tomorrowAt("14:00"))]);
    await tap("Mensagens, 1 para enviar", "tab");
    await tap("Enviar para Ana");
    await tap("Escolher a conversa no WhatsApp");
    await sees(OPENED);
    expect(openedLinks()).toEqual([start + encodeURIComponent((await loggedRows())[0].text)]);
});

test("the WhatsApp that she chose opens, and the usual link when that one refuses", async () => {
    await readyToRemind();
    await menu("Ajustes");
    await tap("WhatsApp Business", "radio");
    await tap("Testar comigo");
    await waitFor(() =>
        expect(openedLinks()).toEqual([
            expect.stringMatching(/^whatsapp-smb:\/\/send\?phone=5511912345678&text=/),
        ]),
    );

    Linking.openURL.mockClear().mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
    await tap("WhatsApp", "radio");
    await tap("Voltar");
    await tap(/^Enviar para/);
    await sees(OPENED);
    expect(openedLinks().map((link) => link.split("?")[0])).toEqual([
        "whatsapp-consumer://send",
        "https://wa.me/5521987654321",
    ]);
});

test("leaving for WhatsApp syncs at once, without a timer", async () => {
    const api = await openApp(booked());
    const { currentBook } = require("../../store/runtime/book");
    await require("../../store/account/sync").syncNow();
    // A quiet write starts no timer, as if Android had stopped it.
    await currentBook().writeQuietly(require("../../data/edits/clients").saveClient, { name: "Nova" });
    await changeAppState("background");
    await waitFor(async () => expect((await api.sync({})).records.at(-1).data.name).toBe("Nova"));
});
