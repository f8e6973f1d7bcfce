// A browser moves the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from "react";
export { View as AboveKeyboard, ScrollView as FieldScroll } from "react-native";

export function useFooterLayout() {}
