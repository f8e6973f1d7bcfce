import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { dateOf } from "../../core/calendar";
import { twoDigits } from "../../core/text";
import { colors } from "../../theme";
import Button from "../Button";
import Footer from "../layout/Footer";
import Tappable from "../Tappable";

const dayOnPhone = (date) => dateOf(date.getFullYear(), date.getMonth() + 1, date.getDate());

// The pickers work in the phone's zone, so only their wall-clock digits are carried in and out.
const MODES = {
    date: {
        toDate: (date) => new Date(`${date}T12:00:00`),
        fromDate: dayOnPhone,
    },
    time: {
        // Hermes applies today's standard offset to every year, so on another day it may disagree with the picker.
        toDate: (time) => new Date(`${dayOnPhone(new Date())}T${time}:00`),
        fromDate: (date) => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`,
    },
};

/** Makes its children open the system's picker. `mode` is "date" ("2027-05-14") or "time" ("14:30"). */
export default function ClockPicker({ mode, label, value, onChange, children }) {
    const { toDate, fromDate } = MODES[mode];
    const [turning, setTurning] = useState(null);

    function open() {
        Keyboard.dismiss();
        if (Platform.OS === "ios") setTurning(toDate(value));
        else
            DateTimePickerAndroid.open({
                mode,
                is24Hour: true,
                value: toDate(value),
                onValueChange: (_event, date) => onChange(fromDate(date)),
            });
    }

    function finish() {
        onChange(fromDate(turning));
        setTurning(null);
    }

    return (
        <>
            <Tappable label={label} aria-valuetext={value} onPress={open}>
                {children}
            </Tappable>
            {turning && (
                <Modal transparent animationType="fade" onRequestClose={() => setTurning(null)}>
                    <Tappable label="Fechar" style={styles.scrim} onPress={() => setTurning(null)} />
                    <View style={styles.panel}>
                        <DateTimePicker
                            mode={mode}
                            display={mode === "date" ? "inline" : "spinner"}
                            locale="pt-BR"
                            themeVariant="light"
                            accentColor={colors.accent}
                            value={turning}
                            onValueChange={(_event, date) => setTurning(date)}
                        />
                    </View>
                    <Footer inModal>
                        <Button title="Pronto" kind="primary" onPress={finish} />
                    </Footer>
                </Modal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    panel: { alignItems: "center", backgroundColor: colors.surface },
});
