import { useNavigation } from "@react-navigation/native";
import { PERIODS } from "../../core/messaging/vacancies";
import { suggestStart } from "../../store/agenda/agenda";
import { removeWish } from "../../store/agenda/wishes";
import IconButton from "../IconButton";
import AgendaRow from "./AgendaRow";

/** Someone who waits for a time on this day. Her row books her. */
export default function WishCard({ wish }) {
    const navigation = useNavigation();
    const { client, service, date, period } = wish;

    const book = async () =>
        navigation.navigate("AppointmentForm", {
            client,
            serviceIds: [service.id],
            priceCents: service.priceCents,
            start: await suggestStart(date, { wish }),
        });

    return (
        <AgendaRow
            from="Espera"
            title={client.name}
            detail={`${service.name} · ${PERIODS[period].title.toLowerCase()}`}
            tone="neutral"
            action={
                <IconButton
                    icon="close"
                    label={`Tirar ${client.name} da espera`}
                    onPress={() => removeWish(wish)}
                />
            }
            onPress={book}
        />
    );
}
