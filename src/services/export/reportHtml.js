import { CHART_HEIGHT, getPercentY, GRID_PERCENTS } from "@/domain/insightsChart";
import { MAX_INTENSITY } from "@/domain/painEntry";
import {
  describeChange,
  describeComparison,
  formatPeriod,
  listDateLabels,
  listTotals,
} from "@/i18n/insightsText";

import { html } from "./html";
import { createReportStyles } from "./reportStyles";

/**
 * Returns the PDF's self-contained HTML. `report` holds the Insights `summary`, the base64
 * `chartPng`, `fonts`, `language`, `isRtl`, `t` and `formatters`.
 */
export function renderReport(report) {
  const { summary, fonts, language, isRtl, t, formatters } = report;

  return html`<!doctype html>
    <html lang="${language}" dir="${isRtl ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t("export.report.title")}</title>
        <style>
          ${{ markup: createReportStyles(fonts) }}
        </style>
      </head>
      <body>
        <header>
          <div>
            <h1>${t("export.report.title")}</h1>
            <p class="secondary">${formatPeriod(summary, "shortWithYear", t, formatters)}</p>
          </div>
          <b class="wordmark">${t("common.appName")}</b>
        </header>
        <h2>${t(`insights.headlines.${summary.trend}`)}</h2>
        <p class="comparison">
          <b class="change ${summary.trend}">${describeChange(summary, t)}</b>
          <span class="secondary">${describeComparison(summary, t, formatters)}</span>
        </p>
        ${renderTotals(report)} ${renderChart(report)}
        <p class="notice">${t("common.notMedical")}</p>
        <h2>${t("export.report.painTitle")}</h2>
        ${renderPainTable(report)}
      </body>
    </html>`.markup;
}

function renderTotals({ summary, t, formatters }) {
  if (summary.averagePercent === null) return "";
  const average = {
    label: t("insights.legend.average"),
    value: formatters.formatPercent(summary.averagePercent),
  };
  const cells = [average, ...listTotals(summary, t, formatters)].map(
    ({ label, value }) => html`<div><b>${value}</b><span class="secondary">${label}</span></div>`,
  );
  return html`<section class="card totals">${cells}</section>`;
}

function renderChart({ summary, chartPng, t, formatters }) {
  const percentLabels = GRID_PERCENTS.map((percent) => {
    const topPercent = (100 * getPercentY(percent)) / CHART_HEIGHT;
    return html`<span style="top: ${topPercent}%">${formatters.formatPercent(percent)}</span>`;
  });
  const dateLabels = listDateLabels(summary, formatters).map(
    ({ text, position }) =>
      html`<span style="inset-inline-start: ${100 * position}%">${text}</span>`,
  );

  return html`<figure class="card secondary">
    <div class="plot">
      <img alt="${t("insights.chartLabel")}" src="data:image/png;base64,${chartPng}" />
      ${percentLabels}
    </div>
    <div class="date-axis">${dateLabels}</div>
    <p class="legend">
      <span><i class="bar"></i>${t("insights.legend.heldTall")}</span>
      <span><i class="dot"></i>${t("insights.legend.pain")}</span>
      <span><i class="dashes"></i>${t("insights.legend.average")}</span>
    </p>
    <figcaption>${t("export.report.method")}</figcaption>
  </figure>`;
}

function renderPainTable(report) {
  const { summary, t } = report;
  const entries = summary.days.flatMap((day) => [...day.painEntries].reverse());
  if (entries.length === 0) return html`<p class="secondary">${t("export.report.noPain")}</p>`;

  return html`<table>
    <thead>
      <tr class="secondary">
        <th>${t("export.report.date")}</th>
        <th>${t("export.report.area")}</th>
        <th>${t("export.report.intensity", { minimum: 0, maximum: MAX_INTENSITY })}</th>
        <th>${t("export.report.note")}</th>
      </tr>
    </thead>
    <tbody>
      ${entries.map((entry) => renderPainRow(entry, report))}
    </tbody>
  </table>`;
}

function renderPainRow({ localDate, at, area, intensity, note = "" }, { t, formatters }) {
  const { formatDate, formatNumber, formatTime } = formatters;

  return html`<tr>
    <td>
      ${formatDate(localDate, "shortWithYear")} <bdi class="secondary time">${formatTime(at)}</bdi>
    </td>
    <td>${t(`pain.areas.${area}`)}</td>
    <td>
      <b class="intensity">${formatNumber(intensity)}</b>
      <span class="meter"><i style="width: ${(100 * intensity) / MAX_INTENSITY}%"></i></span>
    </td>
    <td class="note"><bdi>${note}</bdi></td>
  </tr>`;
}
