import { createNavigationContainerRef } from "@react-navigation/native";

/** For sheets and notifications, which are outside every screen. */
export const salonNavigation = createNavigationContainerRef();

export const openScreen = (screen, params) => salonNavigation.navigate("Salon", { screen, params });
