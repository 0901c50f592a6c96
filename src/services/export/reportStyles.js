import { LIGHT_COLORS as colors } from "@/constants/colors";

export const PAGE_MARGIN_PT = 40;

const RULES = `
@page { margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
body { font: 12px/1.5 Report, system-ui, sans-serif; color: ${colors.text};
  padding: 0 2px; word-spacing: 1px; }
h1 { font-size: 28px; line-height: 1.3; }
h2 { margin: 22px 0 8px; font-size: 18px; break-after: avoid; }
i { display: inline-block; }
.secondary { color: ${colors.textSecondary}; }

header { display: flex; align-items: baseline; justify-content: space-between;
  padding-bottom: 14px; border-bottom: 2px solid ${colors.primary}; font-size: 14px; }
.wordmark { font-size: 22px; color: ${colors.primary}; }

.comparison { display: flex; align-items: center; gap: 10px; }
.change { padding: 3px 10px; border-radius: 12px; background: ${colors.control}; flex: none; }
.change.better { background: ${colors.successTint}; color: ${colors.success}; }
.change.worse { background: ${colors.driftTint}; color: ${colors.driftText}; }

.card { margin-top: 14px; padding: 16px; border: 1px solid ${colors.border}; border-radius: 14px;
  break-inside: avoid; }
.totals { display: flex; padding: 14px 0; text-align: center; }
.totals div { flex: auto; }
.totals div + div { border-inline-start: 1px solid ${colors.border}; }
.totals b { display: block; font-size: 22px; }
.notice { margin-top: 14px; padding: 10px 16px; border-radius: 12px;
  background: ${colors.selection}; break-inside: avoid; }

figure { font-size: 11px; }
.plot, .date-axis { position: relative; margin-inline-end: 42px; }
.plot img { display: block; width: 100%; }
.plot span { position: absolute; inset-inline-end: -42px; transform: translateY(-50%); }
.date-axis { height: 18px; margin-top: 4px; }
.date-axis span { position: absolute; width: 80px; margin-inline-start: -40px; text-align: center; }
.legend { display: flex; gap: 18px; margin: 10px 0 6px; color: ${colors.text}; }
.legend i { width: 9px; height: 9px; margin-inline-end: 6px; }
.legend .bar { border-radius: 3px; background: ${colors.chartBar}; }
.legend .dot { border-radius: 50%; background: ${colors.pain}; }
.legend .dashes { width: 14px; height: 4px; border-top: 1px dashed; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding-block: 7px; padding-inline: 0 20px; border-bottom: 1px solid ${colors.border};
  text-align: start; vertical-align: top; white-space: nowrap; }
.time { margin-inline: 4px; }
.intensity { display: inline-block; width: 18px; }
.meter { display: inline-flex; width: 56px; height: 6px; border-radius: 3px;
  background: ${colors.track}; vertical-align: 1px; }
.meter i { border-radius: 3px; background: ${colors.pain}; }
.note { width: 100%; padding-inline: 0; }
.note bdi { display: inline-block; white-space: pre-wrap; overflow-wrap: anywhere; }
`;

/** Returns the report's style sheet. expo-print loads no local file, so `fonts` are inlined. */
export function createReportStyles(fonts) {
  const fontFaces = fonts.map(
    ({ weight, base64 }) =>
      `@font-face { font-family: Report; font-weight: ${weight};
        src: url(data:font/ttf;base64,${base64}); }`,
  );
  return [...fontFaces, RULES].join("\n");
}
