import MoneyField from "../../components/inputs/MoneyField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import { productForm, productValues, savedProductForm } from "../../core/forms/product";
import { deleteProduct, saveProduct } from "../../store/salon/stock";

export default function ProductFormScreen({ navigation, route }) {
    const { product } = route.params;
    const form = useTypedForm({
        schema: product ? savedProductForm : productForm,
        values: productValues(product),
        isEdit: Boolean(product),
        onSubmit: (fields) => saveProduct({ ...fields, id: product?.id }).then(navigation.goBack),
    });
    return (
        <FormScreen
            title={product ? "Editar produto" : "Novo produto"}
            form={form}
            removal={product && { title: "Excluir produto", action: () => deleteProduct(product) }}
        >
            <TextField name="name" label="Nome" icon="cube-outline" autoFocus={!product} />
            <TextField
                name="unit"
                label="Unidade"
                icon="beaker-outline"
                autoCapitalize="none"
                hint="Como você conta: un, ml, g, caixa…"
            />
            <TextField name="quantity" label="Quantidade" icon="layers-outline" inputMode="decimal" />
            <TextField
                name="minQuantity"
                label="Mínimo"
                icon="notifications-outline"
                inputMode="decimal"
                hint="O aviso chega quando o estoque cai até aqui."
            />
            <MoneyField name="unitCostCents" label="Custo por unidade" />
        </FormScreen>
    );
}
