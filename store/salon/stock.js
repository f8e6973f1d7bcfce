import * as edits from "../../data/edits/stock";
import { allProducts } from "../../data/queries/stock";
import { actionOf, writeBook } from "../runtime/book";
import { ask, confirmThen } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";

export const useProducts = () => useQuery(allProducts);

export const saveProduct = actionOf(edits.saveProduct);

export const adjustStock = (product) =>
    ask("stock", { product, onSave: (movement) => writeBook(edits.moveStock, product.id, movement) });

export const deleteProduct = ({ id, name }) =>
    confirmThen([`Excluir ${name}?`, "O histórico de uso dele também é apagado.", "Excluir"], () =>
        writeBook(edits.deleteProduct, id),
    );
