import { act, screen } from "@testing-library/react-native";
import { wire } from "../support/samples.js";
import { openApp, returnToApp, sees } from "./support/app";
import { disk } from "./support/fakeFiles";

test("a full disk during a pull is blamed on neither the network nor the server", async () => {
    const api = await openApp();
    await act(() => api.sync({ records: [wire("client", "ana", { name: "Ana" })] }));
    disk.isFull = true;
    await returnToApp();
    await sees(/^A sincronização falhou neste aparelho/);
    expect(screen.queryByText(/^Sem conexão|^O servidor falhou/)).toBeNull();
});
