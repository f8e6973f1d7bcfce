import { useIsStorageSafe } from "../store/account/session";
import { setPreferences, usePreferences } from "../store/runtime/preferences";
import { choose } from "../store/runtime/sheets";
import ItemCard from "./ItemCard";

const STEPS = [
    "Numa aba, o navegador pode apagar a agenda deste aparelho, com o que ainda não foi enviado. Instalada, ela fica guardada.",
    "No iPhone: no Safari, toque em Compartilhar e em “Adicionar à Tela de Início”.",
    "No Android: no menu do Chrome, toque em “Instalar app” ou “Adicionar à tela inicial”.",
    "Antes, confira em Ajustes se está tudo enviado. Depois, abra pelo ícone e entre de novo.",
].join("\n\n");

async function showSteps() {
    await choose("Instale o aplicativo", STEPS, [{ label: "Entendi" }]);
    setPreferences({ hasSeenInstallSteps: true });
}

/** Shown when the browser doesn't promise to keep the book. With `isOnce`, only until she has read the steps. */
export default function InstallOffer({ isOnce }) {
    const isSafe = useIsStorageSafe();
    const hasSeen = usePreferences((state) => state.hasSeenInstallSteps);
    if (isSafe || (isOnce && hasSeen)) return null;
    return (
        <ItemCard
            icon="download-outline"
            title="Instale o aplicativo"
            detail="Para o navegador não apagar a sua agenda."
            onPress={showSteps}
        />
    );
}
