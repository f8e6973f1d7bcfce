import AppText from "../../components/AppText";
import Button from "../../components/Button";
import HeroScreen from "../../components/layout/HeroScreen";

export default function BlockedScreen({ reason, onRetry }) {
    return (
        <HeroScreen title="Não deu para abrir">
            <AppText centered>{reason}</AppText>
            <Button title="Tentar de novo" kind="primary" onPress={onRetry} />
        </HeroScreen>
    );
}
