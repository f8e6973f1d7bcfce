import { createNativeStackNavigator } from "@react-navigation/native-stack";
import PasswordScreen from "../screens/account/PasswordScreen";
import AppointmentFormScreen from "../screens/agenda/AppointmentFormScreen";
import AppointmentScreen from "../screens/agenda/AppointmentScreen";
import BlockFormScreen from "../screens/agenda/BlockFormScreen";
import OpenVisitsScreen from "../screens/agenda/OpenVisitsScreen";
import BookingLinkScreen from "../screens/booking/BookingLinkScreen";
import BookingRulesScreen from "../screens/booking/BookingRulesScreen";
import RequestsScreen from "../screens/booking/RequestsScreen";
import BirthdaysScreen from "../screens/clients/BirthdaysScreen";
import ClientFormScreen from "../screens/clients/ClientFormScreen";
import ClientScreen from "../screens/clients/ClientScreen";
import ImportContactsScreen from "../screens/clients/ImportContactsScreen";
import JoinClientScreen from "../screens/clients/JoinClientScreen";
import DebtorsScreen from "../screens/finance/DebtorsScreen";
import ExpenseFormScreen from "../screens/finance/ExpenseFormScreen";
import NewListScreen from "../screens/messages/NewListScreen";
import TemplateScreen from "../screens/messages/TemplateScreen";
import TemplatesScreen from "../screens/messages/TemplatesScreen";
import BusinessScreen from "../screens/setup/BusinessScreen";
import HoursScreen from "../screens/setup/HoursScreen";
import PixScreen from "../screens/setup/PixScreen";
import ServiceFormScreen from "../screens/setup/ServiceFormScreen";
import ServicesScreen from "../screens/setup/ServicesScreen";
import SettingsScreen from "../screens/setup/SettingsScreen";
import ProductFormScreen from "../screens/stock/ProductFormScreen";
import StockScreen from "../screens/stock/StockScreen";
import { screenLayout, STACK_OPTIONS } from "./covered";
import SalonTabs from "./SalonTabs";

const Stack = createNativeStackNavigator();

/** Each screen is behind a function, so that its code runs when she first opens it and not at launch. */
const SCREENS = {
    Tabs: () => SalonTabs,
    Appointment: () => AppointmentScreen,
    AppointmentForm: () => AppointmentFormScreen,
    BlockForm: () => BlockFormScreen,
    OpenVisits: () => OpenVisitsScreen,
    Client: () => ClientScreen,
    ClientForm: () => ClientFormScreen,
    JoinClient: () => JoinClientScreen,
    Birthdays: () => BirthdaysScreen,
    ImportContacts: () => ImportContactsScreen,
    Debtors: () => DebtorsScreen,
    ExpenseForm: () => ExpenseFormScreen,
    Requests: () => RequestsScreen,
    BookingLink: () => BookingLinkScreen,
    BookingRules: () => BookingRulesScreen,
    Services: () => ServicesScreen,
    ServiceForm: () => ServiceFormScreen,
    Templates: () => TemplatesScreen,
    Template: () => TemplateScreen,
    NewList: () => NewListScreen,
    Stock: () => StockScreen,
    ProductForm: () => ProductFormScreen,
    Settings: () => SettingsScreen,
    Business: () => BusinessScreen,
    Hours: () => HoursScreen,
    Pix: () => PixScreen,
    Password: () => PasswordScreen,
};

export default function SalonStack() {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, ...STACK_OPTIONS }} screenLayout={screenLayout}>
            {Object.entries(SCREENS).map(([name, getComponent]) => (
                <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
        </Stack.Navigator>
    );
}
