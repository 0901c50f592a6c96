const ARABIC_CHARACTERS = {
  ...Object.fromEntries([..."٠١٢٣٤٥٦٧٨٩"].entries()),
  ",": "٬",
  "%": "٪",
};

const DATE_STYLES = {
  full: { weekday: "long", day: "numeric", month: "long" },
  short: { day: "numeric", month: "short" },
  shortWithYear: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "long" },
  weekdayInitial: { weekday: "narrow" },
  month: { month: "short" },
};

const DAY_MS = 86_400_000;

/** Returns the formatters for every number, duration and date that the user sees. */
export function createFormatters({ language, formatTag, uses24HourClock }, t) {
  const numberFormat = new Intl.NumberFormat(formatTag, { maximumFractionDigits: 0 });
  const percentFormat = new Intl.NumberFormat(formatTag, { style: "percent" });
  const timeFormat = new Intl.DateTimeFormat(formatTag, {
    hour: "numeric",
    minute: "2-digit",
    // Null means that the system has no setting, so the locale decides.
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
  });
  const dateFormats = {};

  // Hermes on iOS ignores Intl's numberingSystem, so the digits are mapped here.
  function localizeDigits(text) {
    if (language !== "ar") return text;
    return text.replace(/[0-9%]|,(?=[0-9])/g, (character) => ARABIC_CHARACTERS[character]);
  }

  const formatNumber = (value) => localizeDigits(numberFormat.format(value));

  /** "2:47" or "1:02:47". */
  function formatClock(totalSec) {
    const { hours, minutes, seconds } = splitDuration(totalSec);
    const pad = (value) => String(value).padStart(2, "0");
    const parts = hours > 0 ? [hours, pad(minutes), pad(seconds)] : [minutes, pad(seconds)];
    return localizeDigits(parts.join(":"));
  }

  /** The two largest units: "4 min 18 s" or "1 h 5 min". */
  function formatDuration(totalSec) {
    const units = splitDuration(totalSec);
    const { hours, minutes, seconds } = units;
    if (hours > 0) return t(minutes > 0 ? "units.hoursMinutes" : "units.hours", units);
    if (minutes > 0) return t(seconds > 0 ? "units.minutesSeconds" : "units.minutes", units);
    return t("units.seconds", units);
  }

  /** Formats a "YYYY-MM-DD" date in one of `DATE_STYLES`. */
  function formatDate(localDate, style) {
    const options = { ...DATE_STYLES[style], calendar: "gregory", timeZone: "UTC" };
    dateFormats[style] ??= new Intl.DateTimeFormat(formatTag, options);
    return localizeDigits(dateFormats[style].format(new Date(localDate)));
  }

  /** "Today", "Yesterday", a weekday within the past week, or else a date. */
  function formatRelativeDate(localDate, today) {
    const daysAgo = (Date.parse(today) - Date.parse(localDate)) / DAY_MS;
    if (daysAgo === 0) return t("common.today");
    if (daysAgo === 1) return t("common.yesterday");
    if (daysAgo > 1 && daysAgo < 7) return formatDate(localDate, "weekday");
    const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatDate(localDate, isThisYear ? "short" : "shortWithYear");
  }

  return {
    localizeDigits,
    formatNumber,
    formatClock,
    formatDuration,
    formatDate,
    formatRelativeDate,
    /** As `formatDuration`, but rounded to minutes from one minute up. */
    formatRoundedDuration: (totalSec) =>
      formatDuration(totalSec < 60 ? totalSec : Math.round(totalSec / 60) * 60),
    /** `percent` is from 0 to 100. */
    formatPercent: (percent) => localizeDigits(percentFormat.format(Math.round(percent) / 100)),
    formatDegrees: (degrees) => `${formatNumber(degrees)}°`,
    /** "9:05 · 32 min". Arabic gets a comma, because its zero looks like the dot. */
    joinDetails: (...details) => details.join(language === "ar" ? "، " : " · "),
    formatTime: (instant) => localizeDigits(timeFormat.format(new Date(instant))),
  };
}

function splitDuration(totalSec) {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: Math.floor(totalSec) % 60,
  };
}
