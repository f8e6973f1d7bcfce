import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radius, space } from "../../theme";
import { page } from "../layout/page";
import Note from "../Note";
import ChatBubble from "./ChatBubble";

const SHARE_OF_SCREEN = 0.22;

/** Stays above the editor, so that she sees it while she types. A long message scrolls inside it. */
export default function TemplatePreview({ text }) {
    const { height } = useWindowDimensions();
    return (
        <View style={styles.wall}>
            <ScrollView
                style={{ height: height * SHARE_OF_SCREEN }}
                contentContainerStyle={[page.column, styles.content]}
                tabIndex={0}
            >
                <Note variant="caption">Como vai chegar</Note>
                {text !== undefined && <ChatBubble text={text} label="Prévia" small />}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    wall: { marginTop: -radius.bar, paddingTop: radius.bar, backgroundColor: colors.chatWall },
    content: { gap: space.xs, paddingVertical: space.sm },
});
