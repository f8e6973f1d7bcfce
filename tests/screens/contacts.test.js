import { screen } from "@testing-library/react-native";
import { Contact } from "expo-contacts";
import { Linking, Platform } from "react-native";
import { unbroken } from "../../components/unbroken";
import { range } from "../../core/lists.js";
import { booked } from "../support/salon.js";
import { find, openApp, returnToApp, sees, tap, type } from "./support/app";
import { addressBook } from "./support/fakeContacts";

const THREE = [
    { fullName: "Ceição Unha", numbers: ["+55 21 8765-4321"] },
    { fullName: "Bia Lima", numbers: ["3456-7890", "97777-0001"], birthday: { month: 5, day: 14 } },
    { fullName: "Érica", numbers: ["(31) 97777-0002"] },
];

async function importing(access, people) {
    Object.assign(addressBook, { access, people });
    await openApp(booked());
    await tap("Clientes", "tab");
    await tap("Importar contatos");
}

test("acceptance check 11: of three contacts, one already a client, two are added", async () => {
    await importing("all", [...THREE, { fullName: "Só e-mail", numbers: [] }]);
    await sees("Sem telefone válido: 1 contato.");
    expect(screen.getByRole("checkbox", { name: /Ceição Unha/ })).toBeDisabled();
    await tap("Marcar todos");
    await tap("Importar 2 contatos");
    await sees("2 contatos importados.");
    await find(/Érica/);
    expect(screen.getAllByText(/^\(\d\d\) /)).toHaveLength(3);
    await tap(/Bia Lima/);
    await sees("Aniversário: 14/05");
    await sees(unbroken("(11) 97777-0001"));
});

test("a contact with an oddly written date doesn't stop the import", async () => {
    await importing("all", [...THREE, { fullName: "Dora", numbers: ["97777-0003"], storedDate: "19780310" }]);
    await tap("Marcar todos");
    expect(screen.queryAllByText(/^Não deu para ler os aniversários/)).toHaveLength(
        Platform.OS === "android" ? 1 : 0,
    );
    await tap("Importar 3 contatos");
    await sees("3 contatos importados.");
});

test("a denial is explained, and the list appears when she comes back from the settings", async () => {
    await importing("none", THREE);
    await sees("Sem acesso aos contatos");
    await tap("Abrir ajustes");
    expect(Linking.openSettings).toHaveBeenCalled();
    addressBook.access = "all";
    await returnToApp();
    await find(/Bia Lima/, "checkbox");
});

if (Platform.OS === "ios") {
    test("limited access says so, and she can share more", async () => {
        await importing("limited", THREE.slice(0, 2));
        Contact.presentAccessPicker.mockImplementationOnce(async () => (addressBook.people = THREE));
        await tap("Liberar outros");
        expect(await find(/Érica/, "checkbox")).not.toBeChecked();
    });
}

test("5,000 contacts draw only a screenful, can be searched, and all import", async () => {
    await importing(
        "all",
        range(5000).map((index) => ({ fullName: `Pessoa ${index}`, numbers: [`11 9700${10000 + index}`] })),
    );
    await type("Buscar contato", "PESSOA 4999");
    await tap(/Pessoa 4999/, "checkbox");
    await find("Importar 1 contato");
    await type("Buscar contato", "");
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(60);
    await tap("Marcar todos");
    await tap("Importar 5000 contatos");
    await sees("5000 contatos importados.");
});
