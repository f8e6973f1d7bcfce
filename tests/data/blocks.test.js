import assert from "node:assert/strict";
import { test } from "node:test";
import { blockWords } from "../../core/blocks.js";
import { blockForm, blockValues, newBlockValues } from "../../core/forms/block.js";
import { callOffDay } from "../../data/edits/blocks.js";
import { openDesk } from "../support/desk.js";
import { ZONE } from "../support/samples.js";

const parse = (changes) => blockForm(ZONE).safeParse({ ...newBlockValues("2027-05-14"), ...changes });
const hours = (startTime, endTime, more) => ({ isAllDay: false, startTime, endTime, ...more });

test("a block reads as she typed it, and opens again unchanged", () => {
    for (const [typed, words] of [
        [{}, "dia inteiro"],
        [{ lastDate: "2027-05-16" }, "de sexta, 14/05, até domingo, 16/05"],
        [hours("14:00", "15:30"), "das 14h às 15h30"],
        [hours("22:00", "00:00"), "das 22h às 0h"],
        [
            hours("22:00", "02:00", { lastDate: "2027-05-15" }),
            "de sexta, 14/05, às 22h, até sábado, 15/05, às 2h",
        ],
        [
            hours("22:00", "00:00", { lastDate: "2027-05-15" }),
            "de sexta, 14/05, às 22h, até sábado, 15/05, à meia-noite",
        ],
    ]) {
        const { span } = parse(typed).data;
        assert.equal(blockWords(span, ZONE), words);
        assert.deepEqual(parse(blockValues(span, ZONE)).data.span, span);
    }
});

test("a block until midnight opens on its own day, so that an edit stays there", () => {
    const opened = blockValues(parse(hours("15:00", "00:00")).data.span, ZONE);
    const edited = (changes) => blockWords(parse({ ...opened, ...changes }).data.span, ZONE);
    assert.deepEqual([{ endTime: "17:00" }, { isAllDay: true }].map(edited), [
        "das 15h às 17h",
        "dia inteiro",
    ]);
});

test("a block that ends before it starts is refused at the field that is wrong", () => {
    const refused = (typed) => parse(typed).error.issues.flatMap(({ path }) => path);
    assert.deepEqual(
        [{ lastDate: "2027-05-13" }, hours("14:00", "13:00"), hours("14:00", "14:00")].map(refused),
        [["lastDate"], ["endTime"], ["endTime"]],
    );
});

test("a day off spares a visit that has begun, one that moved away and one that she wasn't shown", async () => {
    const desk = await openDesk("2027-05-14 09:30");
    const ana = await desk.addClient("Ana Souza", "+5511987654321");
    const ids = [];
    for (const time of ["09:00", "11:00", "13:00", "15:00"])
        ids.push(await desk.add(ana, `2027-05-14 ${time}`));
    await desk.move(ids[1], "2027-05-15 11:00");
    await desk.book.write(callOffDay, parse({}).data, { visitIds: ids.slice(0, 3), reason: "" });
    const visits = await Promise.all(ids.map(desk.visit));
    assert.deepEqual(
        visits.map(({ status }) => status),
        ["scheduled", "scheduled", "cancelled", "scheduled"],
    );
});
