import { CSV_HEADER, formatCsvRows } from "./historyCsv";

/** The export job for all stored sessions and pain entries, read one month at a time. */
export function createCsvExport({ adapters, repositories, calendar }) {
  const { sessions, painEntries } = repositories;
  const fileName = `aplomb-${calendar.store.getState().today}.csv`;

  async function readContent(reportProgress) {
    const storedMonths = [...(await sessions.listMonths()), ...(await painEntries.listMonths())];
    const months = [...new Set(storedMonths)].sort();
    const chunks = [];
    for (const month of months) {
      chunks.push(
        formatCsvRows(await sessions.listByMonth(month), await painEntries.listByMonth(month)),
      );
      await reportProgress(chunks.length / months.length);
    }
    return chunks.join("") || null;
  }

  return {
    fileName,
    emptyProblem: "noRecords",
    readContent,
    writeFile: (rows) => adapters.fileSharing.writeText(fileName, CSV_HEADER + rows),
  };
}
