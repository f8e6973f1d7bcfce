import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import AgendaScreen from "../screens/agenda/AgendaScreen";
import ClientsScreen from "../screens/clients/ClientsScreen";
import FinanceScreen from "../screens/finance/FinanceScreen";
import DueScreen from "../screens/messages/DueScreen";
import { screenLayout } from "./covered";
import SalonTabBar from "./SalonTabBar";

const Tab = createBottomTabNavigator();

export default function SalonTabs() {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={screenLayout}
            tabBar={(props) => <SalonTabBar {...props} />}
        >
            <Tab.Screen
                name="Agenda"
                getComponent={() => AgendaScreen}
                options={{ title: "Agenda", icon: "calendar" }}
            />
            <Tab.Screen
                name="Messages"
                getComponent={() => DueScreen}
                options={{ title: "Mensagens", icon: "chatbubbles" }}
            />
            <Tab.Screen
                name="Clients"
                getComponent={() => ClientsScreen}
                options={{ title: "Clientes", icon: "people" }}
            />
            <Tab.Screen
                name="Finance"
                getComponent={() => FinanceScreen}
                options={{ title: "Finanças", icon: "wallet" }}
            />
        </Tab.Navigator>
    );
}
