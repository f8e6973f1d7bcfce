import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radius, shadow, size, space } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** Room for the longest word; a caption of several words takes two lines. */
const CAPTION_WIDTH = 90;

/** A circle with its caption below. `isChat` paints it WhatsApp's green. */
export default function Shortcut({ icon, title, isChat, ...props }) {
    const { fontScale } = useWindowDimensions();
    return (
        <Tappable style={[styles.shortcut, { maxWidth: CAPTION_WIDTH * fontScale }]} {...props}>
            <View style={[styles.circle, isChat && styles.chat]}>
                <Icon name={icon} color={isChat ? colors.chatInk : colors.accent} />
            </View>
            <AppText variant="caption" centered>
                {title}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    shortcut: { alignItems: "center", gap: space.xs },
    circle: {
        width: size.control,
        height: size.control,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
    chat: { backgroundColor: colors.chat },
});
