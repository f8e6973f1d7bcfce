import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";

// Android has no birthday field and rejects a request for it; there the birthday is one of the dates.
const BIRTHDAY_FIELD = Platform.OS === "ios" ? ContactField.BIRTHDAY : ContactField.DATES;

const entryOf = ({ fullName, phones, birthday, dates }) => ({
    name: fullName ?? "",
    numbers: (phones ?? []).map((phone) => phone.number ?? ""),
    birthday: birthday ?? dates?.find((date) => date.label === "birthday")?.date,
});

const readContacts = (...extraFields) =>
    Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES, ...extraFields]);

/** `access` is "all", "limited" (iOS, where she shares only some contacts), "denied" or "absent". */
export async function readAddressBook({ mayAsk }) {
    const { granted, accessPrivileges } = await (mayAsk ? requestPermissionsAsync() : getPermissionsAsync());
    if (!granted) return { access: "denied", entries: [] };
    // On Android one date stored as "19780310" rejects the whole read, and the phones matter more than the birthdays.
    const whole = await readContacts(BIRTHDAY_FIELD).catch(() => null);
    return {
        access: accessPrivileges === "limited" ? "limited" : "all",
        entries: (whole ?? (await readContacts())).map(entryOf),
        lacksBirthdays: !whole,
    };
}

export const shareMoreContacts = () => Contact.presentAccessPicker();
