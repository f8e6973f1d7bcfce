import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform, Share } from "react-native";
import { booked } from "../support/salon.js";
import { menu, openApp, sees, tap, type } from "./support/app";
import { disk } from "./support/fakeFiles";

/** Turns the system's picker to a wall-clock date and time in the phone's own zone. */
async function pick(label, wallClock) {
    await tap(label);
    const { onValueChange } =
        Platform.OS === "ios"
            ? screen.UNSAFE_getByType("DateTimePicker").props
            : DateTimePickerAndroid.open.mock.lastCall[0];
    await act(async () => onValueChange({}, new Date(wallClock)));
    if (Platform.OS === "ios") await tap("Pronto");
}

test("the system's pickers book in the salon's zone, and the PIX sheet opens on the result", async () => {
    await openApp(booked());
    await tap(/Agendar$/);
    await tap("Conceição D'Ávila");
    await tap("Manicure", "checkbox");
    await pick("Data", "2040-05-14T23:50:00");
    await pick("Início", "2001-01-15T09:45:00");
    await tap("Salvar");
    await sees("Segunda, 14/05/2040");
    await tap(/^9h45 ·/);
    await tap("Cobrar com Pix");
    await sees(/br\.gov\.bcb\.pix.*540580\.00/);
});

test("a failed save says so and loses nothing", async () => {
    await openApp();
    await tap("Clientes", "tab");
    await tap("Adicionar cliente");
    await type("Nome", "Bia Lima");
    disk.isFull = true;
    await tap("Salvar");
    await sees(/^Não deu certo, e nada foi alterado/);
    expect(screen.getByLabelText("Nome")).toHaveDisplayValue("Bia Lima");
    disk.isFull = false;
    await tap("Salvar");
    await sees("Chamar de: Bia");
});

test("the report draws, and the booking link goes to the share sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openApp();
    await tap("Finanças", "tab");
    await tap("Resultado", "tab");
    const chart = await screen.findByLabelText(/^Gráfico/);
    await act(async () => chart.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
    expect(screen.getAllByText("200", { includeHiddenElements: true })).toHaveLength(1);

    await menu("Link de agendamento");
    await tap(/Compartilhar/);
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/agendar\/studio-bela-\w{5}$/) });
});
