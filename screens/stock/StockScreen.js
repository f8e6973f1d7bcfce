import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ItemCard from "../../components/ItemCard";
import List from "../../components/layout/List";
import StackScreen from "../../components/layout/StackScreen";
import Tag from "../../components/Tag";
import { formatQuantity, isLow, quantityWords } from "../../core/stock";
import { adjustStock, useProducts } from "../../store/salon/stock";

export default function StockScreen({ navigation }) {
    const edit = (product) => navigation.navigate("ProductForm", { product });
    return (
        <StackScreen
            title="Estoque"
            footer={<Button title="Novo produto" kind="primary" icon="add" onPress={() => edit()} />}
        >
            <List
                data={useProducts()}
                empty={
                    <EmptyState
                        icon="cube-outline"
                        title="Nenhum produto ainda"
                        text="Cadastre o que você usa, e o aplicativo avisa antes de acabar."
                    />
                }
                renderItem={({ item: product }) => (
                    <ItemCard
                        title={product.name}
                        detail={`${quantityWords(product)} · mínimo ${formatQuantity(product.minQuantity)}`}
                        tags={isLow(product) && <Tag tone="danger">Estoque baixo</Tag>}
                        action={
                            <Button
                                title="Ajustar"
                                label={`Ajustar ${product.name}`}
                                small
                                onPress={() => adjustStock(product)}
                            />
                        }
                        onPress={() => edit(product)}
                    />
                )}
            />
        </StackScreen>
    );
}
