import { WHATSAPP_APPS } from "../../core/links";
import { CAN_CHOOSE_WHATSAPP, sendToMyself } from "../../store/messages/send";
import { setPreferences, usePreferences } from "../../store/runtime/preferences";
import Button from "../Button";
import Card from "../Card";
import Choices from "../inputs/Choices";
import SectionTitle from "../layout/SectionTitle";
import Note from "../Note";

const OPTIONS = [[null, "O celular escolhe"], ...Object.entries(WHATSAPP_APPS)];

export default function WhatsAppSettings() {
    const scheme = usePreferences((state) => state.whatsappScheme);
    if (!CAN_CHOOSE_WHATSAPP) return null;
    return (
        <Card>
            <SectionTitle>Qual WhatsApp abrir</SectionTitle>
            <Note>Para quem tem os dois neste aparelho. Se o escolhido não abrir, o celular escolhe.</Note>
            <Choices
                label="Qual WhatsApp abrir"
                options={OPTIONS}
                value={scheme}
                onChange={(whatsappScheme) => setPreferences({ whatsappScheme })}
            />
            <Button
                title="Testar comigo"
                kind="chat"
                icon="logo-whatsapp"
                small
                onPress={() =>
                    sendToMyself("Teste do Hora Marcada: é deste WhatsApp que as mensagens vão sair.")
                }
            />
        </Card>
    );
}
