import { pixForm, pixValues } from "../../core/forms/business";
import { useSetup } from "../../store/runtime/book";
import PixFields from "../business/PixFields";
import FormSheet from "./FormSheet";

export default function PixKeySheet(sheet) {
    const { business } = useSetup();
    return (
        <FormSheet
            title="Falta a sua chave Pix"
            message="Cadastre uma vez, e toda cobrança já sai com o código pronto."
            schema={pixForm({ keyRequired: true })}
            values={pixValues(business)}
            submit={{ title: "Salvar e continuar" }}
            {...sheet}
        >
            <PixFields />
        </FormSheet>
    );
}
