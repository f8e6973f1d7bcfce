import { withoutHalfEmoji } from "../../core/text.js";
import { dateIn, timeIn } from "../../core/time.js";
import { readBookToExport } from "./book.js";
import { SHEETS } from "./sheets.js";

/** XML can't hold most control characters, or half an emoji. */
const asText = (text) => withoutHalfEmoji(text ?? "").replace(/[^\P{Cc}\n\t]|[\uFFFE\uFFFF]/gu, "") || null;

/** A spreadsheet's dates have no zone, and the library writes a Date's UTC clock. So each is given as the salon's clock. */
const FORMATS = {
    text: { width: 36, numFmt: "@", cell: asText },
    label: { width: 18, numFmt: "@", cell: asText },
    number: { width: 14, cell: (value) => value },
    money: { width: 22, numFmt: '"R$" #,##0.00', cell: (cents) => cents / 100 },
    month: { width: 10, numFmt: "mm/yyyy", cell: (date) => new Date(date) },
    date: { width: 12, numFmt: "dd/mm/yyyy", cell: (date) => new Date(date) },
    instant: {
        width: 18,
        numFmt: "dd/mm/yyyy hh:mm",
        cell: (instant, zone) => new Date(`${dateIn(zone, instant)}T${timeIn(zone, instant)}Z`),
    },
};

/** Writes her workbook to the file `filename`, a row at a time. */
export async function writeWorkbook(db, ownerId, filename) {
    const { default: excel } = await import("exceljs");
    const book = await readBookToExport(db, ownerId);
    const workbook = new excel.stream.xlsx.WorkbookWriter({ filename, useStyles: true });
    for (const [title, { rows, columns, isLeftOut }] of Object.entries(SHEETS)) {
        const sheet = workbook.addWorksheet(title, { views: [{ state: "frozen", ySplit: 1 }] });
        sheet.columns = columns.map(([header, format]) => ({
            header,
            width: FORMATS[format].width,
            style: { numFmt: FORMATS[format].numFmt },
        }));
        sheet.getRow(1).font = { bold: true };
        for await (const row of rows(book))
            if (!isLeftOut?.(row))
                sheet
                    .addRow(
                        columns.map(([, format, value]) => FORMATS[format].cell(value(row, book), book.zone)),
                    )
                    .commit();
        sheet.commit();
    }
    await workbook.commit();
}
