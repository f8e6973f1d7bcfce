import { isTime } from "../../core/calendar";
import {
    HAS_NOTIFICATIONS,
    openPhoneSettings,
    setAlertPreferences,
    useAlertsDenied,
} from "../../store/messages/alerts";
import { usePreferences } from "../../store/runtime/preferences";
import Button from "../Button";
import Card from "../Card";
import ClockInput from "../inputs/ClockInput";
import SwitchRow from "../inputs/SwitchRow";
import SectionTitle from "../layout/SectionTitle";
import Note from "../Note";
import Notice from "../Notice";

export default function AlertSettings() {
    const preferences = usePreferences();
    const isDenied = useAlertsDenied();
    const bound = (name) => ({
        value: preferences[name],
        onChange: (value) => setAlertPreferences({ [name]: value }),
    });
    return (
        <Card>
            <SectionTitle>Avisos neste aparelho</SectionTitle>
            {!HAS_NOTIFICATIONS && <Note>Os avisos só chegam no aplicativo do celular.</Note>}
            <Notice
                text={
                    isDenied &&
                    "As notificações estão bloqueadas. As contagens dentro do aplicativo continuam valendo."
                }
            >
                <Button title="Abrir ajustes" small onPress={openPhoneSettings} />
            </Notice>
            <SwitchRow
                title="Lembretes de amanhã"
                detail="Só quando há algum para enviar."
                {...bound("remindersOn")}
            />
            {preferences.remindersOn && (
                <ClockInput
                    mode="time"
                    label="Hora do aviso"
                    value={preferences.reminderTime}
                    onChange={(reminderTime) => isTime(reminderTime) && setAlertPreferences({ reminderTime })}
                />
            )}
            <SwitchRow title="Aniversários" detail="Às 9h, com os nomes do dia." {...bound("birthdaysOn")} />
            <SwitchRow title="Estoque baixo" {...bound("lowStockOn")} />
        </Card>
    );
}
