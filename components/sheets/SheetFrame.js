import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import IconButton from "../IconButton";
import { page } from "../layout/page";
import Row, { inRow } from "../layout/Row";
import SectionTitle from "../layout/SectionTitle";
import Note from "../Note";

export default function SheetFrame({ title, message, answer, children }) {
    return (
        <View style={[page.column, styles.frame]} role="dialog" aria-modal aria-label={title}>
            <View>
                <Row>
                    <SectionTitle style={inRow.fill}>{title}</SectionTitle>
                    <IconButton icon="close" label="Fechar" onPress={() => answer(undefined)} />
                </Row>
                {message && <Note variant="body">{message}</Note>}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
