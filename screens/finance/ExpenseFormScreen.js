import { useWatch } from "react-hook-form";
import ChoiceField from "../../components/inputs/ChoiceField";
import ClockField from "../../components/inputs/ClockField";
import MoneyField from "../../components/inputs/MoneyField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import { expenseForm, expenseValues, OWN_CATEGORY } from "../../core/forms/expense";
import { deleteExpense, saveExpense, useExpenseCategories } from "../../store/money/finance";
import { useSalonClock } from "../../store/runtime/clock";

/** `expense` is a saved one, or only the date of a new one. */
export default function ExpenseFormScreen({ navigation, route }) {
    const { expense } = route.params;
    const categories = useExpenseCategories();
    const { today } = useSalonClock();
    const form = useTypedForm({
        schema: expenseForm(categories),
        values: expenseValues(expense),
        isEdit: Boolean(expense.id),
        async onSubmit(fields, { date }) {
            await saveExpense({ ...fields, id: expense.id });
            navigation.popTo("Tabs", { screen: "Finance", params: { date } });
        },
    });
    const isOwnCategory = useWatch({ control: form.control, name: "category" }) === OWN_CATEGORY;
    return (
        <FormScreen
            title={expense.id ? "Editar despesa" : "Nova despesa"}
            form={form}
            removal={expense.id && { title: "Excluir despesa", action: () => deleteExpense(expense) }}
        >
            <MoneyField name="amountCents" label="Valor" autoFocus={!expense.id} />
            <ChoiceField
                name="category"
                label="Categoria"
                options={[
                    ...categories.map((category) => [category, category]),
                    [OWN_CATEGORY, "Criar categoria"],
                ]}
            />
            {isOwnCategory && (
                <TextField name="ownCategory" label="Nome da categoria" icon="pricetag-outline" autoFocus />
            )}
            <ClockField name="date" mode="date" label="Data" today={today} />
            <TextField
                name="description"
                label="Descrição"
                icon="document-text-outline"
                placeholder="Opcional"
            />
        </FormScreen>
    );
}
