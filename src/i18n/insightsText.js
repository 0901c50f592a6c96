import { MIN_ACTIVE_DAYS_TO_COMPARE } from "@/domain/insights";
import { getDayPosition } from "@/domain/insightsChart";

// The Insights screen and the PDF take their wording from here.

/** For each range, the days that carry a label: few enough to fit 320 points in any language. */
const DATE_AXES = {
  twoWeeks: { dateStyle: "weekdayInitial", hasLabel: () => true },
  month: { dateStyle: "short", hasLabel: (date, dayIndex) => dayIndex % 10 === 4 },
  year: { dateStyle: "month", hasLabel: (date) => /-(01|04|07|10)-15$/.test(date) },
};

/** `dateStyle` is a style of `formatDate`. */
export function formatPeriod({ firstDate, lastDate }, dateStyle, t, { formatDate }) {
  return t("insights.dateRange", {
    firstDate: formatDate(firstDate, dateStyle),
    lastDate: formatDate(lastDate, dateStyle),
  });
}

/** "Up 6 percentage points", "No change" or "Not enough history yet". */
export function describeChange({ changePoints }, t) {
  if (changePoints === null) return t("insights.notEnoughHistory");
  if (changePoints === 0) return t("insights.noChange");
  return t(changePoints > 0 ? "insights.up" : "insights.down", { count: Math.abs(changePoints) });
}

/** States the previous period's average, or what a comparison still needs. */
export function describeComparison({ range, previousAveragePercent }, t, { formatPercent }) {
  return previousAveragePercent === null
    ? t("insights.changeRule", { minimum: MIN_ACTIVE_DAYS_TO_COMPARE })
    : t(`insights.previousAverage.${range}`, { percent: formatPercent(previousAveragePercent) });
}

/** Returns the period's totals as `{ label, value }`. */
export function listTotals(summary, t, { formatNumber, formatRoundedDuration }) {
  return [
    { label: t("insights.totals.days"), value: formatNumber(summary.activeDayCount) },
    { label: t("insights.totals.heldTall"), value: formatRoundedDuration(summary.heldTallSec) },
    { label: t("insights.totals.drifts"), value: formatNumber(summary.driftCount) },
  ];
}

/** Returns the labels under the chart as `{ date, text, position }`. */
export function listDateLabels({ range, days }, { formatDate }) {
  const { dateStyle, hasLabel } = DATE_AXES[range];
  return days.flatMap(({ date }, dayIndex) =>
    hasLabel(date, dayIndex)
      ? { date, text: formatDate(date, dateStyle), position: getDayPosition(dayIndex, days.length) }
      : [],
  );
}
