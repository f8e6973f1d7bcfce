// Shaped after expo-contacts' sources: Contact.getAllDetails, with each platform's own fields.
import { Platform } from "react-native";

const { ContactField } = jest.requireActual("../../../node_modules/expo-contacts/src/types/Contact.props");

/**
 * `people` are `{ fullName, numbers, birthday, storedDate }`, the last as Android's database holds it.
 * `access` is "all", "limited" or "none".
 */
export const addressBook = { access: "all", people: [] };

async function permission() {
    const granted = addressBook.access !== "none";
    return {
        granted,
        status: granted ? "granted" : "denied",
        ...(Platform.OS === "ios" && { accessPrivileges: addressBook.access }),
    };
}

function detailsOf({ fullName, numbers, birthday }, index) {
    const anniversary = { id: "a", label: "anniversary", date: { month: 12, day: 25 } };
    const dates =
        birthday && Platform.OS === "android"
            ? [anniversary, { id: "b", label: "birthday", date: birthday }]
            : [anniversary];
    return {
        id: String(index),
        fullName,
        birthday,
        dates,
        phones: numbers.map((number) => ({ id: number, label: "other", number })),
    };
}

// From ContactDate.kt.
const isUnreadable = ({ storedDate }) => storedDate && !/^(-|\d{4})-\d\d-\d\d$/.test(storedDate);

export const expoContacts = {
    ContactField,
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    Contact: {
        presentAccessPicker: jest.fn(async () => []),
        async getAllDetails(fields) {
            if (Platform.OS === "android" && fields.includes("birthday"))
                throw new Error("'birthday' is not present in ContactField enum");
            if (
                Platform.OS === "android" &&
                fields.includes("dates") &&
                addressBook.people.some(isUnreadable)
            )
                throw new Error("Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD'");
            return addressBook.people
                .map(detailsOf)
                .map((all) => Object.fromEntries(["id", ...fields].map((field) => [field, all[field]])));
        },
    },
};
