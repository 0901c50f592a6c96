import Papa from "papaparse";

const MISSING_VALUE_PATTERN = /^([+-]?(nan|inf|infinity)|null|n\/?a|)$/i;

/**
 * Parses CSV `text` with the columns `t` and `pitchDeg` into samples. A missing or non-finite value
 * becomes NaN, which the engine drops as it does on a phone; any other text is an error.
 */
export function parseTrace(text) {
  const { delimiter } = Papa.parse(text, { preview: 10, skipEmptyLines: true }).meta;
  const rows = Papa.parse(text.replace(/\r\n?/g, "\n"), { delimiter }).data.map((row) =>
    row.map((cell) => cell.trim()),
  );

  const findColumn = (row, name) =>
    row.findIndex((cell) => cell.toLowerCase() === name.toLowerCase());
  const headerIndex = rows.findIndex(
    (row) => findColumn(row, "t") >= 0 && findColumn(row, "pitchDeg") >= 0,
  );
  if (headerIndex < 0) throw new Error('expected a header line with the columns "t,pitchDeg"');

  function parseCell(rowIndex, columnName) {
    const cell = rows[rowIndex][findColumn(rows[headerIndex], columnName)] ?? "";
    if (MISSING_VALUE_PATTERN.test(cell)) return NaN;
    if (Number.isNaN(Number(cell))) {
      throw new Error(
        `line ${rowIndex + 1}: ${columnName} is "${cell}", expected a number such as 1250.5`,
      );
    }
    return Number(cell);
  }

  const samples = [];
  for (let rowIndex = headerIndex + 1; rowIndex < rows.length; rowIndex += 1) {
    const t = parseCell(rowIndex, "t");
    if (Number.isFinite(t)) samples.push({ t, pitchDeg: parseCell(rowIndex, "pitchDeg") });
  }
  return samples;
}
