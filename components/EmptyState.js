import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./layout/Row";
import Note from "./Note";

/** Says that there is nothing here, and what to do next; its children are the buttons for that. */
export default function EmptyState({ icon, title, text, children }) {
    return (
        <View style={styles.empty}>
            <Icon name={icon} size={40} color={colors.primaryDeep} />
            <AppText variant="heading" centered>
                {title}
            </AppText>
            {text && <Note centered>{text}</Note>}
            {children && (
                <Row wrap style={styles.actions}>
                    {children}
                </Row>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { alignItems: "center", gap: space.sm, padding: space.lg },
    actions: { justifyContent: "center", marginTop: space.xs },
});
