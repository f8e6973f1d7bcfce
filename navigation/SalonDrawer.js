import { createDrawerNavigator } from "@react-navigation/drawer";
import { useEffect, useState } from "react";
import { salonNavigation } from "../components/salonNavigation";
import { onAlertOpened } from "../store/messages/alerts";
import { dismissSheets } from "../store/runtime/sheets";
import { colors } from "../theme";
import Container from "./Container";
import DrawerMenu from "./DrawerMenu";
import SalonStack from "./SalonStack";

const Drawer = createDrawerNavigator();

// A swipe from the right edge belongs to the rows that delete, and to Android's back gesture.
const OPTIONS = {
    headerShown: false,
    drawerPosition: "right",
    drawerType: "front",
    swipeEnabled: false,
    overlayColor: colors.scrim,
    overlayAccessibilityLabel: "Fechar menu",
    drawerStyle: { width: 280 },
};

/** Where each kind of notification leads. */
const ALERT_ROUTES = {
    Messages: { screen: "Tabs", pop: true, params: { screen: "Messages" } },
    Stock: { screen: "Stock" },
};

export default function SalonDrawer() {
    const [isReady, setReady] = useState(false);

    useEffect(() => {
        if (!isReady) return undefined;
        return onAlertOpened((screen) => {
            dismissSheets();
            salonNavigation.navigate("Salon", ALERT_ROUTES[screen]);
        });
    }, [isReady]);

    return (
        <Container ref={salonNavigation} onReady={() => setReady(true)}>
            <Drawer.Navigator
                screenOptions={OPTIONS}
                drawerContent={(drawer) => <DrawerMenu navigation={drawer.navigation} />}
            >
                <Drawer.Screen name="Salon" component={SalonStack} />
            </Drawer.Navigator>
        </Container>
    );
}
