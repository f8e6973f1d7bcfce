import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import FloatingButton from "../../components/FloatingButton";
import SearchBox from "../../components/inputs/SearchBox";
import ItemCard from "../../components/ItemCard";
import Column from "../../components/layout/Column";
import { page } from "../../components/layout/page";
import Row from "../../components/layout/Row";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import { openScreen } from "../../components/salonNavigation";
import SwipeToDeleteList from "../../components/SwipeToDeleteList";
import { shortNameOf } from "../../core/messaging/greeting";
import { phoneWords } from "../../core/phone";
import { joinList } from "../../core/text";
import { deleteClient, useClientList, useWeekBirthdays, withClientPage } from "../../store/clients/clients";
import { chooseOwnTemplate } from "../../store/messages/templates";
import { space } from "../../theme";

const renderClient = (client, open) => (
    <ItemCard icon="person-outline" title={client.name} detail={phoneWords(client.phone)} onPress={open} />
);

const openClient = ({ id }) => withClientPage(id, () => openScreen("Client", { id }));

const addClient = (searched) => openScreen("ClientForm", { searched });

const importContacts = () => openScreen("ImportContacts");

async function sendToMany() {
    const template = await chooseOwnTemplate();
    if (template) openScreen("NewList", { template });
    if (template === null) openScreen("Template", { isForList: true });
}

function ForEveryone() {
    const celebrating = useWeekBirthdays() ?? [];
    return (
        <Column>
            <Button title="Enviar para várias" icon="people-outline" small onPress={sendToMany} />
            <ItemCard
                icon="gift-outline"
                title="Aniversariantes da semana"
                detail={joinList(celebrating.map(shortNameOf)) || "Ninguém por enquanto"}
                onPress={() => openScreen("Birthdays")}
            />
        </Column>
    );
}

const NoMatch = () => <EmptyState icon="search" title="Ninguém com esse nome ou telefone" />;

const NoClients = () => (
    <EmptyState
        icon="people-outline"
        title="Sua lista ainda está vazia"
        text="Traga quem já está nos contatos do celular, ou adicione à mão."
    >
        <Button title="Importar" icon="download-outline" onPress={importContacts} />
        <Button title="Adicionar" label="Adicionar cliente" icon="add" onPress={() => addClient("")} />
    </EmptyState>
);

/** Drawn again only when its answer comes, and not already at the keystroke. */
const ClientList = memo(function ClientList({ clients, isSearch, onEndReached }) {
    return (
        <SwipeToDeleteList
            data={clients}
            renderRow={renderClient}
            onOpen={openClient}
            onDelete={deleteClient}
            onEndReached={onEndReached}
            ListHeaderComponent={!isSearch && clients.length > 0 ? ForEveryone : null}
            ListEmptyComponent={isSearch ? NoMatch : NoClients}
            {...usePullToSync()}
        />
    );
});

function Clients() {
    const [typed, setTyped] = useState("");
    const { clients, isSearch, loadMore } = useClientList(typed);
    return (
        <>
            <View style={[page.heading, styles.search]}>
                <SearchBox label="Buscar cliente" value={typed} onChangeText={setTyped} />
            </View>
            {clients && <ClientList clients={clients} isSearch={isSearch} onEndReached={loadMore} />}
            {(typed !== "" || clients?.length > 0) && (
                <FloatingButton
                    title="Cliente"
                    label="Adicionar cliente"
                    onPress={() => addClient(clients?.length === 0 ? typed : "")}
                />
            )}
        </>
    );
}

/** The frame is apart from the search, so that a keystroke doesn't draw it again. */
export default function ClientsScreen() {
    return (
        <TabScreen>
            <Row spread wrap style={page.heading}>
                <AppText variant="title">Clientes</AppText>
                <Button title="Importar contatos" kind="plain" small onPress={importContacts} />
            </Row>
            <Clients />
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    search: { paddingTop: space.xs },
});
