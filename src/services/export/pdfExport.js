import { getPeriod, hasRecords } from "@/domain/insights";
import { getTextStyle } from "@/styles/typography";

import { renderReport } from "./reportHtml";
import { PAGE_MARGIN_PT } from "./reportStyles";

const A4 = { widthPt: 595, heightPt: 842, marginPt: PAGE_MARGIN_PT };
const LETTER = { widthPt: 612, heightPt: 792, marginPt: PAGE_MARGIN_PT };
const LETTER_REGION_PATTERN = /-(US|CA|MX)\b/;

/** The text preset whose font each CSS font weight of the report uses. */
const FONT_PRESETS = { normal: "body", bold: "heading" };

/** The export job for the summary of `range`. */
export function createPdfExport({ adapters, calendar, insights, locale }, range, renderChartPng) {
  const { fileSharing } = adapters;
  const { language, formatTag, isRtl, formatters } = locale.store.getState();
  const { firstDate, lastDate } = getPeriod(range, calendar.store.getState().today);
  const fileName = `aplomb-${firstDate}_${lastDate}.pdf`;

  async function readContent() {
    const summary = await insights.getSummary(range, lastDate);
    return summary.days.some(hasRecords) ? summary : null;
  }

  /** Japanese and Chinese have no bundled font, and use the system's. */
  async function readFonts() {
    const fonts = [];
    for (const [weight, presetName] of Object.entries(FONT_PRESETS)) {
      const { fontFamily } = getTextStyle(presetName, language);
      if (fontFamily) fonts.push({ weight, base64: await fileSharing.readFontBase64(fontFamily) });
    }
    return fonts;
  }

  async function writeFile(summary) {
    const html = renderReport({
      summary,
      chartPng: renderChartPng(summary, isRtl),
      fonts: await readFonts(),
      language,
      isRtl,
      t: locale.i18n.t,
      formatters,
    });
    await fileSharing.printPdf(fileName, html, LETTER_REGION_PATTERN.test(formatTag) ? LETTER : A4);
  }

  return { fileName, emptyProblem: "emptyPeriod", readContent, writeFile };
}
