import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import VisitTags from "../../components/agenda/VisitTags";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import ClientMoney from "../../components/finance/ClientMoney";
import PaymentRow from "../../components/finance/PaymentRow";
import IconButton from "../../components/IconButton";
import Segments from "../../components/inputs/Segments";
import ItemCard from "../../components/ItemCard";
import Column from "../../components/layout/Column";
import Gone from "../../components/layout/Gone";
import List from "../../components/layout/List";
import Row from "../../components/layout/Row";
import StackScreen from "../../components/layout/StackScreen";
import ChatBubble from "../../components/messages/ChatBubble";
import GreetingPrompt from "../../components/messages/GreetingPrompt";
import { StampCard, StampText, TakeBackButton } from "../../components/messages/Stamp";
import MoreButton from "../../components/MoreButton";
import Note from "../../components/Note";
import OtherNotes from "../../components/OtherNotes";
import Shortcut from "../../components/Shortcut";
import { formatBirthday } from "../../core/birthday";
import { addDays } from "../../core/calendar";
import { momentWords } from "../../core/dateWords";
import { birthdayDraft } from "../../core/messaging/drafts";
import { greetingOf } from "../../core/messaging/greeting";
import { labelOf } from "../../core/messaging/kinds";
import { repeatsOf } from "../../core/messaging/stamps";
import { formatMoney } from "../../core/money";
import { phoneWords } from "../../core/phone";
import { capitalize, countOf } from "../../core/text";
import { serviceWords } from "../../core/visits";
import { suggestStart } from "../../store/agenda/agenda";
import { askForWish } from "../../store/agenda/wishes";
import { deleteClient, useClientPage } from "../../store/clients/clients";
import { offerMessages } from "../../store/messages/offers";
import { sendMessage } from "../../store/messages/send";
import { useSalonClock } from "../../store/runtime/clock";

const TABS = { visits: "Horários", payments: "Pagamentos", messages: "Mensagens" };

const ROWS_IN_VIEW = 3;

const SentMessage = ({ message, history }) => (
    <Card>
        <AppText variant="strong">{labelOf(message)}</AppText>
        <ChatBubble text={message.text} />
        <Row spread wrap>
            <StampText message={message} />
            <TakeBackButton stamp={{ ids: repeatsOf(message, history) }} />
        </Row>
    </Card>
);

function ClientPage({ client, debts, visits, laterCount, payments, messages, moreAfter, showLater }) {
    const navigation = useNavigation();
    const { zone, today } = useSalonClock();
    const [tab, setTab] = useState("visits");

    const birthday = birthdayDraft(client, today, zone);
    const book = async () =>
        navigation.navigate("AppointmentForm", {
            client,
            start: await suggestStart(addDays(today, 1), { orLater: true }),
        });

    const renderVisit = ({ item: visit }) => (
        <ItemCard
            title={capitalize(momentWords(zone, visit.start, today))}
            detail={`${serviceWords(visit)} · ${formatMoney(visit.priceCents)}`}
            tags={<VisitTags visit={visit} />}
            onPress={() => navigation.push("Appointment", { id: visit.id })}
        />
    );

    const profile = (
        <Column gap="lg">
            <Card>
                <AppText variant="heading">{client.name}</AppText>
                <AppText>{phoneWords(client.phone)}</AppText>
                {greetingOf(client) !== "" && <Note>Chamar de: {greetingOf(client)}</Note>}
                {client.phoneOwner && <Note>As mensagens vão para {client.phoneOwner.name}</Note>}
                <GreetingPrompt client={client} />
                {formatBirthday(client) !== "" && <Note>Aniversário: {formatBirthday(client)}</Note>}
                {Boolean(client.notes) && <Note>{client.notes}</Note>}
                <OtherNotes record={client} />
            </Card>
            <Row wrap style={{ justifyContent: "space-around", alignItems: "flex-start" }}>
                <Shortcut icon="calendar-outline" title="Agendar" onPress={book} />
                <Shortcut
                    isChat
                    icon="chatbubbles-outline"
                    title="Mensagem"
                    onPress={() => offerMessages(client.id)}
                />
                <Shortcut
                    icon="hourglass-outline"
                    title="Avisar se vagar"
                    onPress={() => askForWish({ client, date: addDays(today, 1) })}
                />
            </Row>
            <ClientMoney client={client} debts={debts} />

            <StampCard draft={birthday} />
            <Segments options={TABS} value={tab} onChange={setTab} />
            {tab === "visits" && laterCount > 0 && (
                <Button
                    title={`Ver mais ${countOf(laterCount, "horário")} à frente`}
                    kind="plain"
                    small
                    onPress={showLater}
                />
            )}
        </Column>
    );

    const history = {
        visits: {
            data: visits,
            renderItem: renderVisit,
            onEndReached: () => moreAfter(visits),
            empty: <EmptyState icon="calendar-clear-outline" title="Nenhum atendimento ainda" />,
        },
        payments: {
            data: payments,
            renderItem: ({ item }) => <PaymentRow payment={item} isDoubtful={item.isDoubtful} />,
            onEndReached: () => moreAfter(payments),
            empty: <EmptyState icon="cash-outline" title="Nenhum pagamento ainda" />,
        },
        messages: {
            data: messages,
            renderItem: ({ item }) => <SentMessage message={item} history={messages} />,
            onEndReached: () => moreAfter(messages),
            empty: <EmptyState icon="chatbubbles-outline" title="Nenhuma mensagem ainda" />,
        },
    };

    return <List ListHeaderComponent={profile} initialNumToRender={ROWS_IN_VIEW} {...history[tab]} />;
}

function ClientActions({ client }) {
    const navigation = useNavigation();
    const { zone, today } = useSalonClock();
    const rare = [
        { title: "Enviar parabéns", onPress: () => sendMessage(birthdayDraft(client, today, zone)) },
        { title: "Juntar com outro cadastro", onPress: () => navigation.navigate("JoinClient", { client }) },
        {
            title: "Excluir",
            kind: "danger",
            onPress: async () => (await deleteClient(client)) && navigation.goBack(),
        },
    ];
    return (
        <>
            <IconButton
                icon="create-outline"
                label="Editar"
                onPress={() => navigation.navigate("ClientForm", { client })}
            />
            <MoreButton actions={rare} />
        </>
    );
}

export default function ClientScreen({ route }) {
    const { client, ...history } = useClientPage(route.params.id);
    return (
        <StackScreen title="Cliente" action={client && <ClientActions client={client} />}>
            {client ? <ClientPage client={client} {...history} /> : <Gone record={client} />}
        </StackScreen>
    );
}
