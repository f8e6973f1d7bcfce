/** Sizes shared by the forms, the phone's database and the server. Text is counted in UTF-16 units. */
export const LIMITS = {
    id: 64,
    businessName: 60,
    merchantName: 25,
    merchantCity: 15,
    pixKey: 77,
    name: 80,
    label: 40,
    description: 200,
    reason: 300,
    notes: 2000,
    template: 1000,
    ownTemplates: 50,
    listRecipients: 1000,
    address: 200,
    loggedText: 8000,
    servicesPerVisit: 20,
    durationMin: [5, 480],
    returnDays: [1, 180],
    minNoticeHours: [0, 72],
    maxDaysAhead: [1, 90],
    password: [8, 200],
    quantity: 1_000_000,
};

export const SYNC_LIMITS = {
    recordsUp: 200,
    bytesUp: 512 * 1024,
    recordsDown: 500,
    bytesDown: 2 ** 20,
    recordLength: 100_000,
    fields: 100,
    unknownFields: 500,
};

/** What one account may store on the server. The types listed are read whole for each visitor of her public pages. */
export const QUOTAS = {
    accountBytes: 256 * 2 ** 20,
    byType: {
        workingHours: { records: 50, bytes: 2 ** 20 },
        service: { records: 2000, bytes: 2 * 2 ** 20 },
    },
};

export const SLOT_STEPS = [15, 30, 60];

/** When a client is called back, unless her services say otherwise. */
export const USUAL_RETURN_DAYS = 45;
