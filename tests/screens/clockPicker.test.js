import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import ClockPicker from "../../components/inputs/ClockPicker";

test("the time picker opens on today, where Hermes and the system agree on the zone's offset", () => {
    jest.useFakeTimers({ now: new Date("2040-05-14T23:50:00") });
    render(<ClockPicker mode="time" label="Início" value="09:45" />);
    fireEvent.press(screen.getByLabelText("Início"));
    const { value } =
        Platform.OS === "ios"
            ? screen.UNSAFE_getByType("DateTimePicker").props
            : DateTimePickerAndroid.open.mock.lastCall[0];
    expect(value).toEqual(new Date("2040-05-14T09:45:00"));
});
