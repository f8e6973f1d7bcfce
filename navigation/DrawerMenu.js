import { DrawerContentScrollView, useDrawerStatus } from "@react-navigation/drawer";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import Icon from "../components/Icon";
import { inRow } from "../components/layout/Row";
import Note from "../components/Note";
import Tag from "../components/Tag";
import Tappable from "../components/Tappable";
import Wordmark from "../components/Wordmark";
import { isLow } from "../core/stock";
import { useSetup } from "../store/runtime/book";
import { useProducts } from "../store/salon/stock";
import { colors, space } from "../theme";

const ENTRIES = [
    { screen: "Services", title: "Serviços", icon: "cut-outline" },
    { screen: "Templates", title: "Modelos de mensagem", icon: "chatbox-ellipses-outline" },
    { screen: "BookingLink", title: "Link de agendamento", icon: "link-outline" },
    { screen: "Stock", title: "Estoque", icon: "cube-outline" },
    { screen: "Settings", title: "Ajustes", icon: "settings-outline" },
];

function LowStockTag() {
    const count = useProducts()?.filter(isLow).length;
    return count > 0 && <Tag tone="danger">{count} acabando</Tag>;
}

function DrawerMenu({ navigation }) {
    const { business } = useSetup();
    const isOpen = useDrawerStatus() === "open";

    function go(screen) {
        navigation.closeDrawer();
        navigation.navigate("Salon", { screen });
    }

    return (
        <DrawerContentScrollView aria-hidden={!isOpen}>
            <View style={styles.brand}>
                <Wordmark />
                <Note>{business.name}</Note>
            </View>
            {ENTRIES.map(({ screen, title, icon }) => (
                <Tappable
                    key={screen}
                    style={styles.entry}
                    tabIndex={isOpen ? 0 : -1}
                    onPress={() => go(screen)}
                >
                    <Icon name={icon} color={colors.primaryDeep} />
                    <AppText variant="strong" style={inRow.fill}>
                        {title}
                    </AppText>
                    {screen === "Stock" && isOpen && <LowStockTag />}
                </Tappable>
            ))}
        </DrawerContentScrollView>
    );
}

export default memo(DrawerMenu);

const styles = StyleSheet.create({
    brand: {
        gap: space.sm,
        padding: space.md,
        marginBottom: space.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.line,
    },
    entry: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: 56,
        paddingHorizontal: space.md,
    },
});
