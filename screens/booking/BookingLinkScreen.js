import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import SwitchRow from "../../components/inputs/SwitchRow";
import ItemCard from "../../components/ItemCard";
import OfflineBanner from "../../components/layout/OfflineBanner";
import Row, { inRow } from "../../components/layout/Row";
import Scroll from "../../components/layout/Scroll";
import SectionTitle from "../../components/layout/SectionTitle";
import StackScreen from "../../components/layout/StackScreen";
import { DraftBubble } from "../../components/messages/ChatBubble";
import SendButton from "../../components/messages/SendButton";
import Notice from "../../components/Notice";
import { whyNoBookingLink } from "../../core/links";
import { countOf } from "../../core/text";
import { useSalon } from "../../store/messages/send";
import { useLinkDraft } from "../../store/messages/templates";
import { useSetup } from "../../store/runtime/book";
import { copy, share } from "../../store/runtime/clipboard";
import { saveService, useActiveServices } from "../../store/salon/services";
import { updateBusiness, useBookingLink } from "../../store/salon/setup";

const COPIED = "Link copiado.";
const DELAYS = {
    offline: "Sem conexão. O que você mudar aqui só vale quando a internet voltar.",
    server: "O servidor falhou. O que você mudar aqui só vale quando ele voltar.",
};

function switchWords(isOn, isBehind) {
    if (isBehind)
        return isOn
            ? "Vale assim que o aparelho se conectar."
            : "Fecha assim que o aparelho se conectar. Até lá, ainda podem chegar pedidos.";
    return isOn ? "Você aceita ou recusa cada um." : "O link mostra a agenda fechada.";
}

export default function BookingLinkScreen({ navigation }) {
    const { business } = useSetup();
    const { link, isLocal } = useBookingLink();
    const services = useActiveServices();
    const linkDraft = useLinkDraft();
    const salon = useSalon();

    return (
        <StackScreen title="Link de agendamento">
            <OfflineBanner words={DELAYS} />
            <Scroll>
                <Card>
                    <SwitchRow
                        title="Receber pedidos"
                        detail={switchWords(business.bookingEnabled, business.isUnsent)}
                        value={business.bookingEnabled}
                        onChange={(bookingEnabled) => updateBusiness({ bookingEnabled })}
                    />
                    {link ? (
                        <>
                            <AppText selectable>{link}</AppText>
                            <Row wrap>
                                <Button
                                    title="Copiar"
                                    icon="copy-outline"
                                    small
                                    style={inRow.grow}
                                    onPress={() => copy(link, COPIED)}
                                />
                                <Button
                                    title="Compartilhar"
                                    kind="primary"
                                    icon="share-social-outline"
                                    small
                                    style={inRow.grow}
                                    onPress={() => share(link, COPIED)}
                                />
                            </Row>
                            {!whyNoBookingLink(salon.serverUrl, business) && (
                                <>
                                    <DraftBubble draft={linkDraft} />
                                    <SendButton draft={linkDraft} title="Enviar pelo WhatsApp" small />
                                </>
                            )}
                        </>
                    ) : (
                        <Notice text="Seu link aparece aqui assim que o aparelho se conectar." />
                    )}
                    <Notice
                        text={
                            isLocal &&
                            "Este endereço só funciona na sua rede: clientes ainda não conseguem abrir o link. Para isso, o servidor precisa estar na internet."
                        }
                    />
                </Card>
                <ItemCard
                    icon="time-outline"
                    title="Prazos"
                    detail={`${business.minNoticeHours > 0 ? `Com ${countOf(business.minNoticeHours, "hora")} de` : "Sem"} antecedência, até ${countOf(business.maxDaysAhead, "dia")} à frente`}
                    onPress={() => navigation.navigate("BookingRules")}
                />
                <Card>
                    <SectionTitle>Serviços no link</SectionTitle>
                    {services.map(({ id, name, bookable }) => (
                        <SwitchRow
                            key={id}
                            title={name}
                            value={bookable}
                            onChange={(value) => saveService({ id, bookable: value })}
                        />
                    ))}
                    <Notice
                        text={
                            !services.some((service) => service.bookable) &&
                            "Sem nenhum serviço no link, ele mostra a agenda fechada."
                        }
                    />
                    <Button
                        title="Novo serviço"
                        icon="add"
                        small
                        onPress={() => navigation.navigate("ServiceForm", {})}
                    />
                </Card>
            </Scroll>
        </StackScreen>
    );
}
