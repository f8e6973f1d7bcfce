import { Pressable, StyleSheet, Switch } from "react-native";
import { attempt } from "../../store/errors";
import { colors, size } from "../../theme";
import AppText from "../AppText";
import Row from "../layout/Row";
import Note from "../Note";

/** The words are part of the target. `label`, when given, is read aloud in place of the title. */
export default function SwitchRow({ title, label = title, detail, value, onChange }) {
    const toggle = () => attempt(() => onChange(!value));
    return (
        <Row>
            <Pressable style={styles.words} accessible={false} tabIndex={-1} onPress={toggle}>
                <AppText variant="strong">{title}</AppText>
                {detail && <Note>{detail}</Note>}
            </Pressable>
            <Switch
                aria-label={label}
                value={value}
                onValueChange={toggle}
                trackColor={{ false: colors.inputLine, true: colors.primarySoft }}
                thumbColor={value ? colors.accent : colors.surface}
                activeThumbColor={colors.accent}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    words: { flex: 1, minHeight: size.touch, justifyContent: "center" },
});
