import { useState } from "react";
import { ascending } from "../../core/lists";
import { ANYONE } from "../../core/messaging/drafts";
import { freeTimesDraft, hasFreeTimes } from "../../core/messaging/freeTimes";
import { templateOf } from "../../core/messaging/templates";
import { shortestVisit } from "../../core/slots";
import { useClientMatches } from "../../store/clients/clients";
import { useLikelyTakers, useOfferableDays } from "../../store/messages/offers";
import { sendMessage } from "../../store/messages/send";
import { useSetup } from "../../store/runtime/book";
import { useActiveServices } from "../../store/salon/services";
import Button from "../Button";
import Choices from "../inputs/Choices";
import SearchBox from "../inputs/SearchBox";
import { DraftBubble } from "../messages/ChatBubble";
import { openScreen } from "../salonNavigation";
import SheetFrame from "./SheetFrame";

const CLIENTS_SHOWN = 4;

/** Horários livres in the `span`: to a client, to many, or to a chat that she picks in WhatsApp. */
export default function FreeTimesSheet({ span, answer }) {
    const setup = useSetup();
    const services = useActiveServices().sort(ascending((service) => service.durationMin));
    const [chosenId, setChosenId] = useState(null);
    const service = services.find(({ id }) => id === chosenId) ?? services[0];
    const [typed, setTyped] = useState("");
    const times = { ...span, durationMin: service?.durationMin ?? shortestVisit(setup) };
    const days = useOfferableDays(times);
    const takers = useLikelyTakers(span, CLIENTS_SHOWN);
    const matches = useClientMatches(typed, CLIENTS_SHOWN) ?? [];
    if (!days || !takers) return null;

    const sendTo = async (client, about = []) =>
        (await sendMessage({ ...freeTimesDraft(client, days), about })) && answer(true);

    function sendToMany() {
        answer(true);
        openScreen("NewList", { template: templateOf({ kind: "free_times" }, setup.templates), times, days });
    }

    return (
        <SheetFrame title="Horários livres" answer={answer}>
            {services.length > 1 && (
                <Choices
                    label="Para o serviço"
                    options={services.map(({ id, name }) => [id, name])}
                    value={service.id}
                    onChange={setChosenId}
                />
            )}
            <DraftBubble draft={freeTimesDraft(ANYONE, days)} />
            {hasFreeTimes(days) && (
                <>
                    <Button
                        title="Escolher a conversa no WhatsApp"
                        kind="chat"
                        icon="logo-whatsapp"
                        onPress={() => sendTo(ANYONE)}
                    />
                    <Button title="Enviar para várias" icon="people-outline" small onPress={sendToMany} />
                    <SearchBox
                        label="Enviar para cliente"
                        placeholder="Ou busque na sua lista"
                        value={typed}
                        onChangeText={setTyped}
                    />
                    {(typed ? matches.map((client) => ({ client })) : takers).map(
                        ({ client, why, about }) => (
                            <Button
                                key={client.id}
                                title={why ? `${client.name} · ${why}` : client.name}
                                label={`Enviar para ${client.name}`}
                                kind="chat"
                                icon="logo-whatsapp"
                                small
                                onPress={() => sendTo(client, about)}
                            />
                        ),
                    )}
                </>
            )}
        </SheetFrame>
    );
}
