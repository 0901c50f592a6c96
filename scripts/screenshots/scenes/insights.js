const loadHistory = ({ runInApp }, dayCount) =>
  runInApp(({ loadSampleHistory }, count) => loadSampleHistory(count), dayCount);

/** Drags from the middle of the chart to `fraction` of its width, counted from the left. */
async function dragOverChart({ page }, fraction) {
  const plot = page.getByTestId("chartPlot");
  await plot.hover();
  const { x, y, width, height } = await plot.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + fraction * width, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

export async function captureFreeInsights(driver) {
  const { calibrateMode, captureScreen, page, pressControl, runInApp } = driver;
  await calibrateMode();
  await runInApp(({ adapters }) => adapters.storage.setUnreadable(true));
  await pressControl("tabs.insights", "tab");
  await captureScreen("insights-error");

  await runInApp(({ adapters }) => adapters.storage.setUnreadable(false));
  await pressControl("common.tryAgain");
  await captureScreen("insights-empty");

  await runInApp(({ services }) => {
    const at = "2027-01-05T08:30:00.000Z";
    const entry = {
      id: "pain",
      at,
      localDate: "2027-01-05",
      area: "neck",
      intensity: 4,
      updatedAt: at,
    };
    return services.history.importRecords({ sessions: [], painEntries: [entry] });
  });
  await captureScreen("insights-pain-only");

  await loadHistory(driver, 3);
  await captureScreen("insights-first-days");

  await loadHistory(driver, 28);
  await captureScreen("insights-two-weeks");

  await page.getByTestId("chartPlot").click();
  await pressControl("insights.day.previous");
  await page.mouse.wheel(0, 2000);
  await captureScreen("insights-day");
}

export async function capturePaidInsights(driver) {
  const { calibrateMode, captureScreen, navigateTo, pressControl, runInApp } = driver;
  await calibrateMode();
  await runInApp(({ adapters }) => adapters.billing.grantProduct("annual"));
  await loadHistory(driver, 730);

  await navigateTo("/insights?range=month");
  await dragOverChart(driver, 0.88);
  await captureScreen("insights-month");

  await pressControl("insights.ranges.year", "radio");
  await dragOverChart(driver, 0.3);
  await captureScreen("insights-year");
}

export async function captureInsightsTrends(driver) {
  const { calibrateMode, captureScreen, navigateTo, runInApp } = driver;
  await calibrateMode();
  await loadHistory(driver, 28);
  await navigateTo("/insights");

  for (const [trend, heldTallShare] of Object.entries({ steady: 0.67, worse: 0.55 })) {
    await runInApp(async ({ services: { calendar, history } }, share) => {
      const totals = await history.listDailyTotals(calendar.store.getState().today, 14);
      const sessions = totals
        .flatMap((total) => total.sessions)
        .map((session) => ({
          session: { ...session, heldTallSec: Math.round(session.durationSec * share) },
          driftEvents: [],
        }));
      await history.importRecords({ sessions, painEntries: [] });
    }, heldTallShare);
    await captureScreen(`insights-${trend}`);
  }
}

export async function captureInsightsLoading(driver) {
  const { calibrateMode, captureScreen, navigateTo, runInApp } = driver;
  await calibrateMode();
  await runInApp(({ adapters }) => {
    adapters.storage.getItem = () => new Promise(() => {});
  });
  await navigateTo("/insights");
  await captureScreen("insights-loading");
}
