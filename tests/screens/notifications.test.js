import { readdirSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { partsOf } from "../../core/calendar.js";
import { range } from "../../core/lists.js";
import { appointment, client, dayFromNow } from "../support/salon.js";
import { at, clockAt, wire } from "../support/samples.js";
import { find, menu, openApp, sees, tap } from "./support/app";
import { folder, secrets } from "./support/fakeFiles";
import { tray } from "./support/fakeNotifications";

function bornIn(days, name) {
    const { day, month } = partsOf(dayFromNow(days));
    return client(name, name, "+5521987654321", { birthDay: day, birthMonth: month });
}
const visitIn = (days) => appointment(`visit-${days}`, "Ana", at(`${dayFromNow(days)} 10:00`));
const acetone = [
    wire("product", "acetona", { name: "Acetona", unit: "un", minQuantity: 2, unitCostCents: 0 }),
    wire("stockMovement", "first", {
        productId: "acetona",
        delta: 3,
        reason: "adjust",
        createdAt: at("2026-01-01 10:00"),
    }),
];
const waiting = () =>
    [...tray.waiting.values()].map(({ trigger, content }) => [trigger.timestamp, content.body]).sort();

async function move(reason, left) {
    await tap("Ajustar Acetona");
    await tap(reason, "radio");
    await tap("Registrar");
    await sees(`${left} un · mínimo 2`);
}

test("acceptance check 10: one notification at the minimum, none below it, another after restocking", async () => {
    await openApp(acetone);
    await menu("Estoque");
    await move("Uso", 2);
    await sees("Estoque baixo");
    await waitFor(() =>
        expect(tray.shown).toMatchObject([{ title: "Acetona está acabando", body: "No estoque: 2 un." }]),
    );
    await move("Uso", 1);
    await move("Compra", 2);
    await move("Compra", 3);
    expect(tray.shown).toHaveLength(1);
    await move("Uso", 2);
    await waitFor(() => expect(tray.shown).toHaveLength(2));
});

test("the evening and birthday alerts follow the book and her switches, and open Para enviar", async () => {
    await openApp([bornIn(3, "Ana"), visitIn(2)]);
    const birthday = [clockAt(`${dayFromNow(3)} 09:00`), "Mande os parabéns para Ana."];
    await waitFor(() =>
        expect(waiting()).toEqual([
            [clockAt(`${dayFromNow(1)} 18:00`), "1 lembrete esperando para enviar."],
            birthday,
        ]),
    );

    const [request] = tray.waiting.values();
    await act(async () => tray.tapListeners.forEach((listener) => listener({ notification: { request } })));
    await tap(/^Incluir lembretes/);
    await tap("Enviar para Ana");
    await waitFor(() => expect(waiting()).toEqual([birthday]));

    await menu("Ajustes");
    fireEvent(await screen.findByLabelText("Aniversários"), "valueChange", false);
    await waitFor(() => expect(waiting()).toEqual([]));
    expect(tray.prompts).toBe(1);
});

test("denied notifications leave the badges working, and Ajustes says how to allow them", async () => {
    tray.willAllow = false;
    await openApp([bornIn(0, "Ana"), visitIn(2), ...acetone]);
    await find("Mensagens, 1 para enviar", "tab");
    await menu("Estoque");
    await move("Uso", 2);
    await sees("Estoque baixo");
    await tap("Voltar");
    await menu("Ajustes");
    await sees(/^As notificações estão bloqueadas/);
    expect([tray.shown, waiting(), tray.prompts]).toEqual([[], [], 1]);
});

test("500 birthdays stay within 64 notifications, and deleting the account leaves none, nor anything else", async () => {
    const everyone = range(500).map((index) => bornIn(1 + (index % 360), index ? `Nome ${index}` : "Ana"));
    await openApp([...everyone, ...range(30).map((days) => visitIn(days + 2))]);
    await waitFor(() => expect(tray.waiting.size).toBeGreaterThan(60));
    expect(tray.waiting.size).toBeLessThan(64);

    await menu("Ajustes");
    await tap("Excluir conta e dados");
    await tap("Excluir tudo");
    await sees("Sua conta e seus dados foram excluídos.");
    expect([waiting(), [...secrets], readdirSync(folder)]).toEqual([[], [], ["server"]]);
    expect(await AsyncStorage.getItem("preferences")).not.toMatch(/@|book-/);
});

test("half a pull raises no alert", async () => {
    const movement = (id, delta) =>
        wire("stockMovement", id, { ...acetone[1].data, delta, createdAt: at(`2026-01-0${id} 10:00`) });
    const pageOfClients = range(500).map((index) => client(`c${index}`, "Ana"));
    await openApp([...acetone, movement("2", -3), ...pageOfClients, movement("3", 9)]);
    await menu("Estoque");
    await sees("9 un · mínimo 2");
    expect(tray.shown).toEqual([]);
});

test("a push makes the app sync", async () => {
    const api = await openApp();
    await api.sync({ records: [bornIn(0, "Ana")] });
    await act(() => require("../../device/pushGateway").pushGateway.deliver({}));
    expect(await find("Mensagens, 1 para enviar", "tab")).toBeOnTheScreen();
});
