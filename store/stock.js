import * as edits from "../data/edits/stock";
import { allProducts } from "../data/queries/stock";
import { actionOf, writeBook } from "./book";
import { ask, confirmThen } from "./sheets";
import { useQuery } from "./useQuery";

export const useProducts = () => useQuery(allProducts);

export const saveProduct = actionOf(edits.saveProduct);

export const adjustStock = (product) =>
    ask("stock", { product, onSave: (movement) => writeBook(edits.moveStock, product.id, movement) });

export const deleteProduct = ({ id, name }) =>
    confirmThen([`Excluir ${name}?`, "O histórico de uso dele também é apagado.", "Excluir"], () =>
        writeBook(edits.deleteProduct, id),
    );
