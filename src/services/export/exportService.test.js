import { createFakeSystem } from "../../../dev/fakeSystem";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import {
  createPainEntryOn,
  createSessionOn,
  storeHistory,
} from "../../../tests/support/historyRecords";
import { launchServices } from "../../../tests/support/launchServices";

installFakeClock();

const RECENT_HISTORY = { sessions: [createSessionOn("2027-01-07")] };
const FOUR_MONTHS = {
  sessions: ["2019-05-01", "2024-02-29", "2027-01-07"].map((date) => createSessionOn(date)),
  painEntries: [createPainEntryOn("2021-08-15")],
};

async function launchPaidApp(history = RECENT_HISTORY, languageTag = "en-GB") {
  const system = createFakeSystem({ languageTags: [languageTag], uses24HourClock: true });
  const app = await launchServices({ system });
  app.adapters.billing.grantProduct("annual");
  await storeHistory(app, history);
  return { ...app.adapters, exporter: app.services.exporter };
}

/** Both resolve to the content of the last shared file. */
async function exportCsv({ exporter, fileSharing }) {
  exporter.shareCsv();
  await advanceClock(1);
  return fileSharing.sharedFiles.at(-1)?.content;
}

async function exportPdf({ exporter, fileSharing }) {
  exporter.sharePdf("month", () => "CHART");
  await advanceClock(1);
  return fileSharing.sharedFiles.at(-1)?.content;
}

describe("CSV", () => {
  test("has the records of every stored month, oldest first", async () => {
    const csv = await exportCsv(await launchPaidApp(FOUR_MONTHS));

    expect(csv.match(/^\w+,[\d-]+/gm)).toEqual([
      "session,2019-05-01",
      "pain,2021-08-15",
      "session,2024-02-29",
      "session,2027-01-07",
    ]);
  });

  test("reports progress and yields to the event loop after each month", async () => {
    const { exporter } = await launchPaidApp(FOUR_MONTHS);
    const percentsSeenByTimers = [];
    exporter.store.subscribe(() => {
      setTimeout(() =>
        percentsSeenByTimers.push(Math.round(100 * exporter.store.getState().progress)),
      );
    });

    exporter.shareCsv();
    await advanceClock(1);

    expect([...new Set(percentsSeenByTimers)]).toEqual([0, 20, 40, 60, 80, 100]);
  });

  test("reports an empty history and shares nothing", async () => {
    const app = await launchPaidApp({});

    expect(await exportCsv(app)).toBeUndefined();
    expect(app.exporter.store.getState().problem).toBe("noRecords");
  });
});

describe("PDF", () => {
  test("has the period, the average, the chart and the not-medical notice", async () => {
    const html = await exportPdf(await launchPaidApp());

    expect(html).toContain("10 Dec 2026 – 8 Jan 2027");
    expect(html).toContain("<b>80%</b>");
    expect(html).toContain('src="data:image/png;base64,CHART"');
    expect(html).toContain("not a medical device");
  });

  test("escapes a note", async () => {
    const painEntries = [createPainEntryOn("2027-01-07", { note: '<b>sore</b> & "stiff"' })];

    const html = await exportPdf(await launchPaidApp({ painEntries }));

    expect(html).toContain("<bdi>&lt;b&gt;sore&lt;/b&gt; &amp; &quot;stiff&quot;</bdi>");
  });

  test("uses the direction, digits and font of Arabic", async () => {
    const html = await exportPdf(await launchPaidApp(RECENT_HISTORY, "ar"));

    expect(html).toContain('<html lang="ar" dir="rtl">');
    expect(html).toContain("٨٠");
    expect(html).toContain(`base64,${btoa("PlexArabic500")}`);
  });

  test("embeds no font for Japanese", async () => {
    expect(await exportPdf(await launchPaidApp(RECENT_HISTORY, "ja"))).not.toContain("@font-face");
  });

  test.each([
    ["en-GB", 595],
    ["en-US", 612],
  ])("prints %s on paper that is %i pt wide", async (languageTag, expectedWidthPt) => {
    const app = await launchPaidApp(RECENT_HISTORY, languageTag);
    const printPdf = jest.spyOn(app.fileSharing, "printPdf");

    await exportPdf(app);

    expect(printPdf.mock.lastCall[2].widthPt).toBe(expectedWidthPt);
  });

  test("reports an empty period and shares nothing", async () => {
    const app = await launchPaidApp({ sessions: [createSessionOn("2026-12-09")] });

    expect(await exportPdf(app)).toBeUndefined();
    expect(app.exporter.store.getState().problem).toBe("emptyPeriod");
  });
});

test("keeps only the latest file in the cache", async () => {
  const app = await launchPaidApp();

  await exportCsv(app);
  await exportPdf(app);

  expect([...app.fileSharing.cachedFiles.keys()]).toEqual(["aplomb-2026-12-10_2027-01-08.pdf"]);
});

test("ignores a second request while an export is running", async () => {
  const app = await launchPaidApp();

  app.exporter.shareCsv();
  await exportCsv(app);

  expect(app.fileSharing.sharedFiles).toHaveLength(1);
});

test("shares nothing for a free user", async () => {
  const app = await launchPaidApp();
  app.billing.revokeProduct();

  expect(await exportCsv(app)).toBeUndefined();
});

test("ends a cancelled export without a file or a problem", async () => {
  const { exporter, fileSharing } = await launchPaidApp();

  exporter.shareCsv();
  exporter.cancelExport();
  await advanceClock(1);

  expect(fileSharing.sharedFiles).toEqual([]);
  expect(exporter.store.getState()).toMatchObject({ step: "idle", problem: null });
});

test.each([
  ["readFailed", (app) => app.storage.setUnreadable(true)],
  ["writeFailed", (app) => app.fileSharing.setFailingOperation("write")],
  ["shareFailed", (app) => app.fileSharing.setFailingOperation("share")],
])("names the step that failed: %s", async (problem, injectFault) => {
  const app = await launchPaidApp();
  injectFault(app);

  await exportCsv(app);

  expect(app.exporter.store.getState()).toMatchObject({ step: "idle", problem });
});
