import { StyleSheet, View } from "react-native";
import { colors, radius, size, space } from "../theme";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import Row from "./layout/Row";
import Note from "./Note";
import Tappable from "./Tappable";

/** A list's usual row: tapping the words opens it, and `action` is a separate control at its right. */
export default function ItemCard({ title, detail, icon, value, tags, action, tone, children, ...press }) {
    const Body = press.onPress ? Tappable : View;
    return (
        <Card tone={tone}>
            <Row>
                <Body style={styles.body} {...press}>
                    {icon && (
                        <View style={styles.icon}>
                            <Icon name={icon} size={20} />
                        </View>
                    )}
                    <View style={styles.words}>
                        <AppText variant="strong" numberOfLines={2}>
                            {title}
                        </AppText>
                        {Boolean(detail) && <Note numberOfLines={3}>{detail}</Note>}
                        {tags && <Row wrap>{tags}</Row>}
                    </View>
                    {value && <AppText variant="strong">{value}</AppText>}
                </Body>
                {action}
            </Row>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, minHeight: size.touch },
    words: { flex: 1, gap: 2 },
    icon: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.tint },
});
