import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import CountBadge from "../components/CountBadge";
import Icon from "../components/Icon";
import Tappable from "../components/Tappable";
import { useDueList } from "../store/due";
import { colors, radius, space } from "../theme";

export default function SalonTabBar({ state, descriptors, navigation, insets }) {
    const { dueCount = 0, declinedCount = 0 } = useDueList() ?? {};
    return (
        <View style={styles.corners}>
            <View style={[styles.bar, { paddingBottom: insets.bottom }]} role="tablist">
                {state.routes.map(({ key, name, params }, index) => {
                    const { title, icon } = descriptors[key].options;
                    const isCurrent = index === state.index;
                    const count = name === "Messages" ? dueCount + declinedCount : 0;
                    return (
                        <Tappable
                            key={key}
                            role="tab"
                            aria-selected={isCurrent}
                            label={count ? `${title}, ${count} para enviar` : title}
                            style={styles.tab}
                            onPress={() => navigation.navigate(name, params)}
                        >
                            <Icon
                                name={isCurrent ? icon : `${icon}-outline`}
                                size={26}
                                color={isCurrent ? colors.accent : colors.primaryDeep}
                            />
                            <AppText
                                variant="caption"
                                color={isCurrent ? colors.accent : colors.quiet}
                                maxFontSizeMultiplier={1.2}
                            >
                                {title}
                            </AppText>
                            <CountBadge count={count} />
                        </Tappable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    corners: { backgroundColor: colors.tint },
    bar: {
        flexDirection: "row",
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.line,
        borderTopLeftRadius: radius.bar,
        borderTopRightRadius: radius.bar,
        backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
});
