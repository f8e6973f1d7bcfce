import { useState } from "react";
import { ascending } from "../../core/lists";
import { ANYONE } from "../../core/messaging/drafts";
import { freeTimesDraft } from "../../core/messaging/freeTimes";
import { useClientMatches } from "../../store/clients/clients";
import { useFreeDays } from "../../store/messages/offers";
import { sendMessage } from "../../store/messages/send";
import { useActiveServices } from "../../store/salon/setup";
import Button from "../Button";
import Chip from "../inputs/Chip";
import SearchBox from "../inputs/SearchBox";
import Row from "../layout/Row";
import { DraftBubble } from "../messages/ChatBubble";
import SheetFrame from "./SheetFrame";

const MATCHES_SHOWN = 4;

/** Horários livres on `dates`, to a chat that she picks in WhatsApp or to a client from the book. With `within`, only those that start in these spans. */
export default function FreeTimesSheet({ dates, within, answer }) {
    const services = useActiveServices().sort(ascending((service) => service.durationMin));
    const [chosenId, setChosenId] = useState(null);
    const service = services.find(({ id }) => id === chosenId) ?? services[0];
    const [typed, setTyped] = useState("");
    const isWithin = (slot) => !within || within.some(({ start, end }) => start <= slot && slot < end);
    const days = useFreeDays(dates, service?.durationMin)?.map(({ date, slots }) => ({
        date,
        slots: slots.filter(isWithin),
    }));
    const matches = useClientMatches(typed, MATCHES_SHOWN) ?? [];
    if (!days) return null;

    const sendTo = async (client) => (await sendMessage(freeTimesDraft(client, days))) && answer(true);
    return (
        <SheetFrame title="Horários livres" answer={answer}>
            {services.length > 1 && (
                <Row wrap role="radiogroup" aria-label="Para o serviço">
                    {services.map((each) => (
                        <Chip
                            key={each.id}
                            role="radio"
                            title={each.name}
                            isOn={each.id === service?.id}
                            onPress={() => setChosenId(each.id)}
                        />
                    ))}
                </Row>
            )}
            <DraftBubble draft={freeTimesDraft(ANYONE, days)} />
            {days.some(({ slots }) => slots.length > 0) && (
                <>
                    <Button
                        title="Escolher a conversa no WhatsApp"
                        kind="chat"
                        icon="logo-whatsapp"
                        onPress={() => sendTo(ANYONE)}
                    />
                    <SearchBox
                        label="Enviar para cliente"
                        placeholder="Ou busque na sua lista"
                        value={typed}
                        onChangeText={setTyped}
                    />
                    {typed !== "" &&
                        matches.map((client) => (
                            <Button
                                key={client.id}
                                title={client.name}
                                label={`Enviar para ${client.name}`}
                                kind="chat"
                                icon="logo-whatsapp"
                                small
                                onPress={() => sendTo(client)}
                            />
                        ))}
                </>
            )}
        </SheetFrame>
    );
}
