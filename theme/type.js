import Ionicons from "@expo/vector-icons/Ionicons";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_500Medium_Italic } from "@expo-google-fonts/montserrat/500Medium_Italic";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { OleoScript_700Bold } from "@expo-google-fonts/oleo-script/700Bold";
import { StyleSheet } from "react-native";
import { colors, tones } from "./colors";

/** Each weight is imported by its own path, so that the others stay out of the bundle. */
export const fontFiles = {
    Montserrat_500Medium,
    Montserrat_500Medium_Italic,
    Montserrat_600SemiBold,
    OleoScript_700Bold,
    ...Ionicons.font,
};

export const fonts = {
    regular: "Montserrat_500Medium",
    italic: "Montserrat_500Medium_Italic",
    strong: "Montserrat_600SemiBold",
    display: "OleoScript_700Bold",
};

export const textStyles = StyleSheet.create({
    hero: { fontFamily: fonts.italic, fontSize: 26, lineHeight: 32 },
    title: { fontFamily: fonts.strong, fontSize: 22, lineHeight: 28 },
    heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
    strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
    note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 15 },
});

/** A style for each of the theme's colours. A browser works a plain object out again for every text, at every draw. */
export const inks = StyleSheet.create(
    Object.fromEntries(
        [...Object.values(colors), ...Object.values(tones).map(({ ink }) => ink)].map((color) => [
            color,
            { color },
        ]),
    ),
);
