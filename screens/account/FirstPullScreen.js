import Button from "../../components/Button";
import HeroScreen from "../../components/layout/HeroScreen";
import Notice from "../../components/Notice";
import ProgressBar from "../../components/ProgressBar";
import { signOut } from "../../store/account/session";
import { syncNow, useSync } from "../../store/account/sync";
import { troubleWords } from "../../store/runtime/errors";

/** A second phone waits here for her book, so that it doesn't offer to set up a salon that exists. */
export default function FirstPullScreen() {
    const { progress, trouble } = useSync();
    return (
        <HeroScreen
            title="Trazendo sua agenda"
            subtitle={`Só na primeira vez neste aparelho. ${Math.round(progress * 100)}%`}
        >
            <ProgressBar fraction={progress} label="Agenda recebida" />
            {trouble && (
                <>
                    <Notice text={`${troubleWords(trouble)} Continuamos de onde parou.`} />
                    <Button title="Tentar de novo" kind="primary" isSlow onPress={() => syncNow()} />
                    <Button title="Sair" kind="plain" isSlow onPress={signOut} />
                </>
            )}
        </HeroScreen>
    );
}
