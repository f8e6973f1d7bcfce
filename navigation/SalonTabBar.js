import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import CountBadge from "../components/CountBadge";
import Icon from "../components/Icon";
import Tappable from "../components/Tappable";
import { useDueCount } from "../store/messages/due";
import { colors, radius, space } from "../theme";

/** The bar is drawn again at every move between screens, which changes two tabs at most. */
const Tab = memo(function Tab({ name, title, icon, count, isCurrent, navigation }) {
    return (
        <Tappable
            role="tab"
            aria-selected={isCurrent}
            label={count ? `${title}, ${count} para enviar` : title}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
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
});

export default function SalonTabBar({ state, descriptors, navigation, insets }) {
    const dueCount = useDueCount();
    // With something to send she will open Para enviar, so it is drawn ahead, while all is quiet.
    const hasDue = dueCount > 0;
    useEffect(() => {
        if (hasDue) navigation.preload("Messages");
    }, [hasDue, navigation]);
    return (
        <View style={styles.corners}>
            <View style={[styles.bar, { paddingBottom: insets.bottom }]} role="tablist">
                {state.routes.map(({ key, name }, index) => (
                    <Tab
                        key={key}
                        name={name}
                        title={descriptors[key].options.title}
                        icon={descriptors[key].options.icon}
                        count={name === "Messages" ? dueCount : 0}
                        isCurrent={index === state.index}
                        navigation={navigation}
                    />
                ))}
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
