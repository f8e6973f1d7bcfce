import BusinessFields from "../../components/business/BusinessFields";
import SetupForm from "../../components/business/SetupForm";
import TextField from "../../components/inputs/TextField";
import { businessForm, businessValues } from "../../core/forms/business";
import { useSetup } from "../../store/runtime/book";
import { confirmZone } from "../../store/salon/setup";

export default function BusinessScreen() {
    return (
        <SetupForm
            title="Dados do negócio"
            schema={businessForm}
            maySave={({ timezone }) => !timezone || confirmZone(timezone)}
            values={businessValues(useSetup().business)}
        >
            <BusinessFields>
                <TextField
                    name="address"
                    label="Endereço"
                    icon="location-outline"
                    placeholder="Opcional"
                    autoComplete="street-address"
                />
            </BusinessFields>
        </SetupForm>
    );
}
