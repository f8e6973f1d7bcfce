export const readAddressBook = async () => ({ access: "absent", entries: [] });

export async function shareMoreContacts() {}
