import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Footer from "./Footer";
import Ground from "./Ground";
import { inRow } from "./Row";
import TopBar from "./TopBar";
import UndoBar from "./UndoBar";

/** The frame of a screen pushed over the tabs. `action` is a control for the header's right. */
export default function StackScreen({ title, action, footer, children }) {
    const navigation = useNavigation();
    return (
        <Ground>
            <TopBar>
                <IconButton
                    icon="chevron-back"
                    label="Voltar"
                    style={styles.back}
                    onPress={() => navigation.goBack()}
                />
                <AppText
                    variant="heading"
                    color={colors.accent}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.15}
                    style={inRow.fill}
                >
                    {title}
                </AppText>
                {action}
            </TopBar>
            <View style={inRow.fill}>{children}</View>
            <UndoBar />
            <Footer>{footer}</Footer>
        </Ground>
    );
}

const styles = StyleSheet.create({
    back: { backgroundColor: colors.primarySoft },
});
