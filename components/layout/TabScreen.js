import { DrawerActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { countOf } from "../../core/text";
import { usePendingRequests } from "../../store/agenda/requests";
import IconButton from "../IconButton";
import Wordmark from "../Wordmark";
import Ground from "./Ground";
import OfflineBanner from "./OfflineBanner";
import { inRow } from "./Row";
import TopBar from "./TopBar";
import UndoBar from "./UndoBar";
import UpdateBanner from "./UpdateBanner";

/** The frame of the four tabs. `footer` stays put under the undo bar. */
export default function TabScreen({ footer, children }) {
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
            <View style={inRow.fill}>{children}</View>
            <UndoBar />
            {footer}
            {/* Below the content, so that nothing moves under her thumb when the signal drops. */}
            <OfflineBanner />
            <UpdateBanner />
        </Ground>
    );
}
