import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Button from "../../components/Button";
import Chip from "../../components/inputs/Chip";
import DoubleTapGuard from "../../components/taps/DoubleTapGuard";

let now = 0;

/** A touch as React Native offers it: to the root first, and to the control unless the root stops it. */
async function touch(name, afterMs) {
    now += afterMs;
    const event = {
        nativeEvent: { pageX: 100, pageY: 100, timestamp: now, target: name },
        stopPropagation: jest.fn(),
    };
    const { onStartShouldSetResponderCapture, onTouchEndCapture } = screen.root.props;
    expect(onStartShouldSetResponderCapture(event)).toBe(false);
    if (event.stopPropagation.mock.calls.length === 0)
        await act(async () => fireEvent.press(screen.getByRole("button", { name })));
    onTouchEndCapture(event);
}

function showControls() {
    const pressed = [];
    render(
        <DoubleTapGuard>
            <Button title="Salvar" onPress={() => pressed.push("Salvar")} />
            <Chip title="Nome" onPress={() => pressed.push("Nome")} />
        </DoubleTapGuard>,
    );
    return pressed;
}

test.each([
    ["Salvar", "Salvar", ["Salvar"]],
    ["Salvar", "Nome", ["Salvar"]],
    ["Nome", "Salvar", ["Nome"]],
    ["Nome", "Nome", ["Nome", "Nome"]],
])("a double tap that lands on %s and then on %s presses %j", async (first, second, expected) => {
    const pressed = showControls();
    await touch(first, 1000);
    await touch(second, 450);
    expect(pressed).toEqual(expected);
});

test("a screen reader's press counts right after a double tap", async () => {
    const pressed = showControls();
    await touch("Salvar", 1000);
    await touch("Salvar", 200);
    await act(async () => fireEvent(screen.getByRole("button", { name: "Salvar" }), "accessibilityTap"));
    expect(pressed).toEqual(["Salvar", "Salvar"]);
});
