import { DrawerActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { countOf } from "../../core/text";
import { usePendingRequests } from "../../store/agenda/requests";
import { shadow, space } from "../../theme";
import Button from "../Button";
import IconButton from "../IconButton";
import Wordmark from "../Wordmark";
import Ground from "./Ground";
import OfflineBanner from "./OfflineBanner";
import { inRow } from "./Row";
import TopBar from "./TopBar";
import UndoBar from "./UndoBar";
import UpdateBanner from "./UpdateBanner";

/** The frame of the four tabs. `add` is the floating button's props, and `footer` stays put under the undo bar. */
export default function TabScreen({ add, footer, children }) {
    const navigation = useNavigation();
    const count = usePendingRequests()?.length;
    return (
        <Ground>
            <TopBar>
                <Wordmark />
                <View style={inRow.fill} />
                <IconButton
                    icon="notifications"
                    count={count}
                    label={count ? `Pedidos, ${countOf(count, "pendente")}` : "Pedidos"}
                    onPress={() => navigation.navigate("Requests")}
                />
                <IconButton
                    icon="ellipsis-horizontal"
                    label="Menu"
                    onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                />
            </TopBar>
            <View style={inRow.fill}>
                {children}
                {add && <Button kind="primary" icon="add" style={styles.floating} {...add} />}
            </View>
            <UndoBar />
            {footer}
            {/* Below the content, so that nothing moves under her thumb when the signal drops. */}
            <OfflineBanner />
            <UpdateBanner />
        </Ground>
    );
}

const styles = StyleSheet.create({
    floating: { position: "absolute", right: space.lg, bottom: space.lg, ...shadow.raised },
});
