import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { find, openApp, tap } from "./support/app";

const around = (element, type) => element && (element.type === type ? element : around(element.parent, type));

test("a form's Salvar rides on the keyboard, and iOS scrolls Observações clear of both", async () => {
    await openApp();
    await tap("Clientes", "tab");
    await tap("Adicionar cliente");
    const save = await find("Salvar");
    expect(around(around(save, "KeyboardAvoidingView"), "KeyboardProvider")).toBeTruthy();
    if (Platform.OS !== "ios") return;

    fireEvent(save.parent, "layout", { nativeEvent: { layout: { height: 140 } } });
    const scroll = around(screen.getByLabelText("Observações"), "KeyboardAwareScrollView");
    expect(scroll.props.bottomOffset).toBeGreaterThan(140);
});
