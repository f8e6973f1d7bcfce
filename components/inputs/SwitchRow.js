import { Platform, Pressable, StyleSheet, Switch, View } from "react-native";
import { attempt } from "../../store/runtime/errors";
import { colors, size } from "../../theme";
import AppText from "../AppText";
import Row from "../layout/Row";
import Note from "../Note";

/** The words are part of the target. `label`, when given, is read aloud in place of the title. */
export default function SwitchRow({ title, label = title, detail, value, onChange }) {
    const toggle = () => attempt(() => onChange(!value));
    const touchOnly = { accessible: false, tabIndex: -1, onPress: toggle };
    return (
        <Row>
            <Pressable style={styles.words} {...touchOnly}>
                <AppText variant="strong">{title}</AppText>
                {detail && <Note>{detail}</Note>}
            </Pressable>
            <View>
                <Switch
                    aria-label={label}
                    value={value}
                    onValueChange={toggle}
                    trackColor={{ false: colors.inputLine, true: colors.primarySoft }}
                    thumbColor={value ? colors.accent : colors.surface}
                    activeThumbColor={colors.accent}
                />
                {/* A phone's switch takes its touches natively, past the double-tap guard. */}
                {Platform.OS !== "web" && <Pressable style={StyleSheet.absoluteFill} {...touchOnly} />}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    words: { flex: 1, minHeight: size.touch, justifyContent: "center" },
});
