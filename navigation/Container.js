import {
    DefaultTheme,
    DrawerActions,
    NavigationContainer,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect } from "react";
import { followBrowserBack } from "../store/runtime/leaving";
import { colors } from "../theme";

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
const TITLE = { formatter: () => "Hora Marcada" };

function leaveScreen(navigation) {
    if (!navigation.canGoBack()) return false;
    // Left to itself, going back would change the tab under an open drawer.
    const isDrawerOpen = navigation.getRootState().history?.some(({ type }) => type === "drawer");
    if (isDrawerOpen) navigation.dispatch(DrawerActions.closeDrawer());
    else navigation.goBack();
    return true;
}

export default function Container({ ref, ...props }) {
    const ownRef = useNavigationContainerRef();
    const navigation = ref ?? ownRef;
    useEffect(() => followBrowserBack(() => leaveScreen(navigation)), [navigation]);
    return <NavigationContainer ref={navigation} theme={THEME} documentTitle={TITLE} {...props} />;
}
