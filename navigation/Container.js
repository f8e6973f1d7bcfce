import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { colors } from "../theme";

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
const TITLE = { formatter: () => "Hora Marcada" };

export default function Container(props) {
    return <NavigationContainer theme={THEME} documentTitle={TITLE} {...props} />;
}
