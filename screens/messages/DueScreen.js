import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import Column from "../../components/layout/Column";
import List from "../../components/layout/List";
import { page } from "../../components/layout/page";
import Row, { inRow } from "../../components/layout/Row";
import SectionTitle from "../../components/layout/SectionTitle";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import DueCard from "../../components/messages/DueCard";
import StoppedList from "../../components/messages/StoppedList";
import Note from "../../components/Note";
import ProgressBar from "../../components/ProgressBar";
import { dateWords } from "../../core/dateWords";
import { SECTIONS, withHeadKept } from "../../core/messaging/sections";
import {
    offerSectionOptions,
    readFewRows,
    readMoreRows,
    remindThrough,
    turnSectionOn,
    useDueList,
} from "../../store/messages/due";
import { usePreferences } from "../../store/runtime/preferences";
import { useIsCaughtUp } from "../../store/runtime/useQuery";
import { size, space } from "../../theme";

/** The sections, with the row under her thumb kept first for as long as she stays on this tab. */
function useSteadySections(sections = [], firstKey) {
    const [head, setHead] = useState(null);
    // The section that she was sent here for may not have been read yet.
    const [awaited, setAwaited] = useState(firstKey);
    const isCaughtUp = useIsCaughtUp();
    const steady = withHeadKept(sections, awaited ? { section: awaited } : head);
    const first =
        isCaughtUp && steady[0]?.isDue ? { section: steady[0].key, row: steady[0].data[0].key } : null;
    if (first?.row !== head?.row) setHead(first);
    if (awaited && first?.section === awaited) setAwaited(null);
    return steady;
}

function renderRow({ item: { key: _key, section, unread, stopped, ...due } }) {
    if (stopped) return <StoppedList list={stopped} />;
    if (unread)
        return <Button title={`Mostrar mais (${unread})`} kind="plain" small onPress={readMoreRows} />;
    if (!section) return <DueCard {...due} />;
    return (
        <Row spread style={styles.section}>
            <SectionTitle numberOfLines={1} style={inRow.fill}>
                {section.title}
            </SectionTitle>
            {section.list && (
                <Note variant="label" aria-live="polite">
                    {section.list.sent} de {section.list.total}
                </Note>
            )}
            {section.isDue && (
                <IconButton
                    icon="ellipsis-horizontal"
                    label={`Opções de ${section.title}`}
                    onPress={() => offerSectionOptions(section)}
                />
            )}
        </Row>
    );
}

function Desk({ navigation, first }) {
    const { sections, dueCount, doneCount, declinedCount, furtherDate } = useDueList() ?? {};
    const sectionsOff = usePreferences((state) => state.sectionsOff);
    const pull = usePullToSync();
    const total = dueCount + doneCount;
    const steady = useSteadySections(sections, first);
    const next = steady.find(({ isDue }) => isDue)?.data[0];
    const rows = steady.flatMap((section) => [
        { key: section.key, section },
        ...section.data.map((item) => ({ ...item, isNext: item === next })),
        ...(section.unread > 0 ? [{ key: `${section.key} unread`, unread: section.unread }] : []),
    ]);

    const isUpToDate =
        declinedCount === 0 && !steady.some(({ isDue, isForSpareTime }) => isDue && !isForSpareTime);
    useEffect(() => navigation.addListener("blur", readFewRows), [navigation]);

    const more = (
        <Column gap="sm">
            {furtherDate && (
                <Button
                    title={`Incluir lembretes de ${dateWords(furtherDate)}`}
                    icon="calendar-outline"
                    small
                    onPress={() => remindThrough(furtherDate)}
                />
            )}
            {sectionsOff.map((id) => (
                <Button
                    key={id}
                    title={`Ligar a seção ${SECTIONS[id].title}`}
                    kind="plain"
                    small
                    onPress={() => turnSectionOn(id)}
                />
            ))}
        </Column>
    );

    return (
        <TabScreen>
            <View style={[page.column, styles.heading]}>
                <Row spread>
                    <AppText variant="title" style={inRow.fill}>
                        Para enviar
                    </AppText>
                    <Button
                        title="Modelos"
                        icon="create-outline"
                        kind="plain"
                        small
                        onPress={() => navigation.navigate("Templates")}
                    />
                </Row>
                {total > 0 && (
                    <Row>
                        <View style={inRow.fill}>
                            <ProgressBar fraction={doneCount / total} label="Mensagens feitas hoje" />
                        </View>
                        <Note variant="label" aria-live="polite">
                            {doneCount} de {total} feitas hoje
                        </Note>
                    </Row>
                )}
            </View>
            <List
                data={rows}
                renderItem={renderRow}
                gap={space.sm}
                initialNumToRender={8}
                contentContainerStyle={[page.list, styles.list]}
                ListHeaderComponent={
                    isUpToDate && (
                        <EmptyState
                            icon="checkmark-done-circle-outline"
                            title="Tudo em dia"
                            text={
                                next
                                    ? "Quando sobrar um tempo, há clientes em Hora de voltar, mais abaixo."
                                    : "Avisos, lembretes, aniversários, agradecimentos e cobranças aparecem aqui na hora de enviar."
                            }
                        >
                            {more}
                        </EmptyState>
                    )
                }
                ListFooterComponent={sections && !isUpToDate && more}
                {...pull}
            />
        </TabScreen>
    );
}

/** A new `sentHereAt` starts the list afresh, at its top: something has sent her here to see what is first, or the section `first`. */
export default function DueScreen({ navigation, route }) {
    return <Desk key={route.params?.sentHereAt} navigation={navigation} first={route.params?.first} />;
}

const styles = StyleSheet.create({
    heading: { paddingTop: space.sm },
    list: { paddingTop: 0 },
    section: { minHeight: size.touch, marginBottom: -space.sm },
});
