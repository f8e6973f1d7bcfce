import { useState } from "react";
import Button from "../../components/Button";
import Choices from "../../components/inputs/Choices";
import SearchBox from "../../components/inputs/SearchBox";
import ItemCard from "../../components/ItemCard";
import Column from "../../components/layout/Column";
import List from "../../components/layout/List";
import StackScreen from "../../components/layout/StackScreen";
import ChatBubble, { DraftBubble } from "../../components/messages/ChatBubble";
import Note from "../../components/Note";
import Notice from "../../components/Notice";
import { sortedBy } from "../../core/lists";
import { ANYONE } from "../../core/messaging/drafts";
import { freeTimesDraft } from "../../core/messaging/freeTimes";
import { GROUPS, listSizeProblem, sortOutRecipients, whyLeftOut } from "../../core/messaging/messageLists";
import { formatPhone } from "../../core/phone";
import { capitalize, countOf, searchWords } from "../../core/text";
import { startList, useListCandidates, useNewList } from "../../store/messages/messageLists";
import { usePreview } from "../../store/messages/templates";
import { salonClock } from "../../store/runtime/clock";
import { useActiveServices } from "../../store/salon/services";

function GroupChoice({ group, serviceId, onChange }) {
    const services = useActiveServices();
    return (
        <>
            <Choices
                label="Para quem"
                options={Object.entries(GROUPS).map(([id, { title }]) => [id, title])}
                value={group}
                onChange={(chosen) =>
                    onChange({ group: chosen, serviceId: chosen === "service" ? services[0]?.id : null })
                }
            />
            {group === "service" && (
                <Choices
                    label="Serviço"
                    options={services.map(({ id, name }) => [id, name])}
                    value={serviceId}
                    onChange={(chosen) => onChange({ group, serviceId: chosen })}
                />
            )}
        </>
    );
}

/** "Enviar para várias": whom `template` goes to. Horários livres comes with its `times` and, for the preview, its `days`. */
export default function NewListScreen({ navigation, route }) {
    const { template, times, days } = route.params;
    const list = useNewList(template, times);
    const preview = usePreview();
    const [typed, setTyped] = useState("");
    // `ticks` holds, by client, what she has changed since she chose the group.
    const [{ ticks = {}, ...choice }, setChoice] = useState({});
    const clients = useListCandidates(list, choice.serviceId ?? null);
    const everyone = clients ?? [];
    const group = choice.group ?? (everyone.some(GROUPS.recent.has) ? "recent" : "everyone");
    const isChosen = (client) =>
        ticks[client.id] ?? (!choice.isCleared && Boolean(GROUPS[group].has(client)));
    const { recipients, leftOut } = sortOutRecipients(everyone.filter(isChosen), list);
    const problem = listSizeProblem(recipients.length);
    const words = searchWords(typed);

    async function start() {
        const first = await startList({ ...list, clientIds: recipients.map(({ id }) => id) });
        navigation.popTo("Tabs", { screen: "Messages", params: { sentHereAt: salonClock().now, first } });
    }

    function renderClient({ item: client }) {
        const why = whyLeftOut(client, list);
        const isOn = !why && isChosen(client);
        return (
            <ItemCard
                role="checkbox"
                aria-checked={isOn}
                takesQuickTaps
                disabled={Boolean(why)}
                icon={isOn ? "checkbox" : "square-outline"}
                title={client.name}
                detail={why ? capitalize(why) : formatPhone(client.phone)}
                onPress={() => setChoice({ ...choice, ticks: { ...ticks, [client.id]: !isOn } })}
            />
        );
    }

    const header = (
        <Column gap="sm">
            {days ? (
                <DraftBubble draft={freeTimesDraft(ANYONE, days)} />
            ) : (
                preview && <ChatBubble text={preview(template)} small />
            )}
            <GroupChoice group={group} serviceId={choice.serviceId} onChange={setChoice} />
            <SearchBox label="Buscar cliente" value={typed} onChangeText={setTyped} />
            <Button
                title="Desmarcar todas"
                kind="plain"
                small
                onPress={() => setChoice({ ...choice, isCleared: true })}
            />
        </Column>
    );

    return (
        <StackScreen
            title="Enviar para várias"
            footer={
                clients && (
                    <>
                        {leftOut !== "" && <Note>Ficam de fora: {leftOut}.</Note>}
                        <Notice text={problem} />
                        <Button
                            title={`Começar (${countOf(recipients.length, "pessoa")})`}
                            kind="primary"
                            disabled={Boolean(problem)}
                            onPress={start}
                        />
                    </>
                )
            }
        >
            <List
                data={sortedBy(
                    everyone.filter(({ searchKey }) => words.every((word) => searchKey.includes(word))),
                    (client) => !GROUPS[group].has(client),
                )}
                renderItem={renderClient}
                ListHeaderComponent={clients && header}
            />
        </StackScreen>
    );
}
