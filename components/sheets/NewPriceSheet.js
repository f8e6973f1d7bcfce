import { newPriceForm } from "../../core/forms/service";
import { countOf } from "../../core/text";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import ClockField from "../inputs/ClockField";
import FormSheet from "./FormSheet";

/** After a service's price has changed: offers it to the `count` scheduled visits that had the old one. */
export default function NewPriceSheet({ count, ...sheet }) {
    const { today } = useSalonClock();
    return (
        <FormSheet
            title="Mudar também o que já está marcado?"
            message={`Há ${countOf(count, "horário")} com o preço antigo. Quem tem um valor combinado fica como está.`}
            schema={newPriceForm}
            values={{ date: today }}
            submit={{ title: "Mudar o preço" }}
            after={<Button title="Deixar como estão" onPress={() => sheet.answer(false)} />}
            {...sheet}
        >
            <ClockField name="date" mode="date" label="A partir de" today={today} />
        </FormSheet>
    );
}
