import PixFields from "../../components/business/PixFields";
import SetupForm from "../../components/business/SetupForm";
import { pixForm, pixValues } from "../../core/forms/business";
import { useSetup } from "../../store/runtime/book";

export default function PixScreen() {
    return (
        <SetupForm
            title="Chave Pix"
            schema={pixForm({ keyRequired: false })}
            values={pixValues(useSetup().business)}
        >
            <PixFields />
        </SetupForm>
    );
}
