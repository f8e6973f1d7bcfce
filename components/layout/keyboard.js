// Keeps the footer and the focused field above the keyboard.
import { createContext, use, useState } from "react";
import { Platform, ScrollView } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { space } from "../../theme";

export { KeyboardProvider } from "react-native-keyboard-controller";

const FooterHeight = createContext([0, () => {}]);

/** Ends where the keyboard begins. Unlike React Native's own view, it also sees a keyboard that was already up. */
export function AboveKeyboard(props) {
    return (
        <FooterHeight value={useState(0)}>
            <KeyboardAvoidingView behavior="padding" {...props} />
        </FooterHeight>
    );
}

/** The `onLayout` of the footer that rides on the keyboard. */
export function useFooterLayout() {
    const [, setHeight] = use(FooterHeight);
    return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

function FollowingScroll(props) {
    const [footerHeight] = use(FooterHeight);
    return <KeyboardAwareScrollView bottomOffset={footerHeight + space.xl} {...props} />;
}

/** Android's own scroll view follows the focused field as it shrinks; iOS's doesn't. */
export const FieldScroll = Platform.OS === "ios" ? FollowingScroll : ScrollView;
