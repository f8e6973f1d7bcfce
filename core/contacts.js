// An address book entry here is `{ name, numbers: [as saved], birthday?: { day, month, year? } }`.
import { birthdayFields, NO_BIRTHDAY } from "./birthday.js";
import { LIMITS } from "./limits.js";
import { ascending } from "./lists.js";
import { formatPhone, isMobile, normalizePhone } from "./phone.js";
import { cut, fold, oneLine } from "./text.js";

/** An impossible year (address books use 1604 for "none") doesn't cost the day and month. */
const birthdayOf = (birthday, today) =>
    birthday && (birthdayFields(birthday, today) ?? birthdayFields({ ...birthday, year: null }, today));

/**
 * One candidate per phone, sorted by name, with how many entries had no usable phone.
 * `knownPhone` is set when one of the entry's numbers already belongs to a client.
 */
export function importCandidates(entries, { areaCode, knownPhones, today }) {
    const byPhone = new Map();
    let skipped = 0;
    for (const entry of entries) {
        const phones = entry.numbers.map((number) => normalizePhone(number, areaCode)).filter(Boolean);
        if (phones.length === 0) {
            skipped++;
            continue;
        }
        const phone = phones.length === 1 ? phones[0] : (phones.find(isMobile) ?? phones[0]);
        const twin = byPhone.get(phone);
        byPhone.set(phone, {
            phone,
            name: twin?.name || cut(oneLine(entry.name), LIMITS.name),
            birthday: twin?.birthday ?? birthdayOf(entry.birthday, today),
            knownPhone: twin?.knownPhone ?? phones.find((each) => knownPhones.has(each)),
        });
    }
    const candidates = [...byPhone.values()].map((found) => {
        const name = found.name || formatPhone(found.phone);
        return {
            ...found,
            name,
            birthday: found.birthday ?? NO_BIRTHDAY,
            searchKey: `${fold(name)} ${found.phone}`,
        };
    });
    return { candidates: candidates.sort(ascending((candidate) => candidate.searchKey)), skipped };
}
