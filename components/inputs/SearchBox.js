import IconButton from "../IconButton";
import PillInput from "./PillInput";

export default function SearchBox(props) {
    return (
        <PillInput
            icon="search"
            placeholder="Nome ou telefone"
            autoCorrect={false}
            trailing={
                props.value !== "" && (
                    <IconButton icon="close" label="Limpar busca" onPress={() => props.onChangeText("")} />
                )
            }
            {...props}
        />
    );
}
