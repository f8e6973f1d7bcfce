import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CredentialsScreen from "../screens/account/CredentialsScreen";
import ResetScreen from "../screens/account/ResetScreen";
import Container from "./Container";

const Stack = createNativeStackNavigator();

export default function AccountStack() {
    return (
        <Container>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Credentials" component={CredentialsScreen} />
                <Stack.Screen name="Reset" component={ResetScreen} />
            </Stack.Navigator>
        </Container>
    );
}
