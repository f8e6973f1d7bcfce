import AlertSettings from "../../components/business/AlertSettings";
import SyncStatus from "../../components/business/SyncStatus";
import WhatsAppSettings from "../../components/business/WhatsAppSettings";
import Button from "../../components/Button";
import InstallOffer from "../../components/InstallOffer";
import ItemCard from "../../components/ItemCard";
import Scroll from "../../components/layout/Scroll";
import StackScreen from "../../components/layout/StackScreen";
import Note from "../../components/Note";
import { durationWords } from "../../core/duration";
import { formatPhone } from "../../core/phone";
import { deleteAccount, downloadBook, signOut, useSession } from "../../store/account/session";
import { useSetup } from "../../store/runtime/book";

export default function SettingsScreen({ navigation }) {
    const { business } = useSetup();
    const email = useSession((state) => state.email);
    const entries = [
        {
            screen: "Business",
            icon: "storefront-outline",
            title: "Dados do negócio",
            detail: `${business.name} · ${formatPhone(business.whatsappPhone)}`,
        },
        {
            screen: "Hours",
            icon: "time-outline",
            title: "Horários",
            detail: `Dias, pausas e horários a cada ${durationWords(business.slotStepMin)}`,
        },
        {
            screen: "Pix",
            icon: "key-outline",
            title: "Chave Pix",
            detail: formatPhone(business.pixKey || "Ainda não cadastrada"),
        },
    ];
    return (
        <StackScreen title="Ajustes">
            <Scroll>
                <InstallOffer />
                {entries.map(({ screen, ...entry }) => (
                    <ItemCard key={screen} {...entry} onPress={() => navigation.navigate(screen)} />
                ))}
                <WhatsAppSettings />
                <AlertSettings />
                <SyncStatus />
                <Note centered>{email}</Note>
                <Button title="Baixar meus dados" icon="download-outline" isSlow onPress={downloadBook} />
                <Button
                    title="Trocar senha"
                    icon="lock-closed-outline"
                    onPress={() => navigation.navigate("Password")}
                />
                <Button title="Sair" icon="log-out-outline" isSlow onPress={signOut} />
                <Button title="Excluir conta e dados" kind="danger" isSlow onPress={deleteAccount} />
            </Scroll>
        </StackScreen>
    );
}
