import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import List from "../../components/layout/List";
import { page } from "../../components/layout/page";
import Row from "../../components/layout/Row";
import SectionTitle from "../../components/layout/SectionTitle";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import DueCard from "../../components/messages/DueCard";
import UndoBar from "../../components/messages/UndoBar";
import Note from "../../components/Note";
import ProgressBar from "../../components/ProgressBar";
import { dateWords } from "../../core/dateWords";
import { remindThrough, useDueList } from "../../store/due";

const renderRow = ({ item: { key: _key, title, ...due } }) =>
    title ? <SectionTitle>{title}</SectionTitle> : <DueCard {...due} />;

export default function DueScreen() {
    const { sections, dueCount, doneCount, furtherDate } = useDueList() ?? {};
    const pull = usePullToSync();
    const total = dueCount + doneCount;

    const reachFurther = furtherDate && (
        <Button
            title={`Incluir lembretes de ${dateWords(furtherDate)}`}
            icon="calendar-outline"
            small
            onPress={() => remindThrough(furtherDate)}
        />
    );

    return (
        <TabScreen>
            <View style={page.heading}>
                <Row spread wrap>
                    <AppText variant="title">Para enviar</AppText>
                    {total > 0 && (
                        <Note variant="strong" aria-live="polite">
                            {doneCount} de {total}
                        </Note>
                    )}
                </Row>
                {total > 0 && <ProgressBar fraction={doneCount / total} label="Mensagens feitas hoje" />}
            </View>
            <List
                data={sections?.flatMap(({ title, data }) => [{ key: title, title }, ...data])}
                renderItem={renderRow}
                initialNumToRender={5}
                ListHeaderComponent={
                    dueCount === 0 && (
                        <EmptyState
                            icon="checkmark-done-circle-outline"
                            title="Tudo em dia"
                            text="Lembretes, aniversários, agradecimentos e cobranças aparecem aqui na hora de enviar."
                        >
                            {reachFurther}
                        </EmptyState>
                    )
                }
                ListFooterComponent={dueCount > 0 && reachFurther}
                {...pull}
            />
            <UndoBar />
        </TabScreen>
    );
}
