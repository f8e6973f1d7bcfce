import { useWatch } from "react-hook-form";
import Button from "../../components/Button";
import ClockField from "../../components/inputs/ClockField";
import SwitchField from "../../components/inputs/SwitchField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import Row from "../../components/layout/Row";
import { blockForm, blockValues, newBlockValues } from "../../core/forms/block";
import { dateIn } from "../../core/time";
import { showDay } from "../../store/agenda/agendaPlace";
import { deleteBlock, saveBlock, useVisitsUnder } from "../../store/agenda/blocks";
import { salonClock, useSalonClock } from "../../store/runtime/clock";

/** One end of the block: its day and, when it has a `time`, its hour. */
function Edge({ day, time }) {
    const { today } = useSalonClock();
    return (
        <Row wrap style={{ alignItems: "flex-start" }}>
            <ClockField mode="date" today={today} style={{ flexGrow: 3, flexBasis: 172 }} {...day} />
            {time && <ClockField mode="time" style={{ flexGrow: 1, flexBasis: 106 }} {...time} />}
        </Row>
    );
}

const CallOffButton = ({ block, onPress }) =>
    useVisitsUnder(block).length > 0 && (
        <Button title="Desmarcar quem está no bloqueio" icon="close-circle-outline" onPress={onPress} />
    );

/** Edits `block`, or makes a new one on `date`. */
export default function BlockFormScreen({ navigation, route }) {
    const { block, date } = route.params;
    const { zone, today } = useSalonClock();

    async function save(fields, { span }) {
        const saved = await saveBlock({ ...fields, id: block?.id });
        if (!saved) return;
        const day = dateIn(zone, span.start);
        if (!saved.isDayOff) showDay(day > today ? day : today);
        navigation.popTo(
            "Tabs",
            saved.isDayOff
                ? { screen: "Messages", params: { sentHereAt: salonClock().now } }
                : { screen: "Agenda" },
        );
    }

    const form = useTypedForm({
        schema: blockForm(zone),
        values: block ? blockValues(block, zone) : newBlockValues(date),
        isEdit: Boolean(block),
        onSubmit: save,
    });
    // Saving with the span, changed or not, asks about the visits under it.
    const callOff = () => form.submitTo((fields, all) => save({ ...fields, span: all.span }, all));
    const [isAllDay, firstDate, lastDate] = useWatch({
        control: form.control,
        name: ["isAllDay", "firstDate", "lastDate"],
    });

    /** A block of one day stays one day long when she moves it. */
    function moveFirstDate(picked) {
        const options = { shouldDirty: true };
        form.setValue("firstDate", picked, options);
        form.setValue("lastDate", lastDate === firstDate ? picked : lastDate, options);
    }

    return (
        <FormScreen
            title={block ? "Editar bloqueio" : "Bloquear horário"}
            form={form}
            removal={block && { title: "Remover bloqueio", action: () => deleteBlock(block) }}
        >
            <SwitchField name="isAllDay" title="Dia inteiro" />
            <Edge
                day={{ name: "firstDate", label: "Primeiro dia", onChange: moveFirstDate }}
                time={!isAllDay && { name: "startTime", label: "Início" }}
            />
            <Edge
                day={{ name: "lastDate", label: "Último dia" }}
                time={!isAllDay && { name: "endTime", label: "Fim" }}
            />
            <TextField
                name="label"
                label="Nome (opcional)"
                icon="pricetag-outline"
                placeholder="Feriado, médico, férias"
                hint="Só você vê. Não aparece no link nem nas mensagens."
            />
            {block && <CallOffButton block={block} onPress={callOff} />}
        </FormScreen>
    );
}
