const ENTRIES = [
  { hoursAgo: 1, area: "neck", intensity: 4, note: "Stiff after the morning calls." },
  { hoursAgo: 16, area: "shoulders", intensity: 2 },
  {
    hoursAgo: 22,
    area: "upperBack",
    intensity: 7,
    note: "Worked from the sofa with the laptop on my knees. Easier after a walk around the block and a change of chair.",
  },
  { hoursAgo: 70, area: "neck", intensity: 0 },
  { hoursAgo: 260, area: "lowerBack", intensity: 10 },
  { hoursAgo: 2500, area: "other", intensity: 3 },
];

async function saveEntries({ services }, entries) {
  for (const { hoursAgo, ...values } of entries) {
    const at = new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
    await services.painLog.saveEntry({ ...values, at, id: services.system.createId() });
  }
}

/** Drags `row` towards its start with the mouse. */
async function swipeRow({ page, runInApp }, row) {
  const isRtl = await runInApp(({ services }) => services.locale.store.getState().isRtl);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(isRtl ? x + width : x, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export async function capturePainLog(driver) {
  const { calibrateMode, captureScreen, navigateTo, page, pressControl, runInApp } = driver;
  await calibrateMode();
  await pressControl("pain.title");
  await captureScreen("pain-log-empty");

  await runInApp(saveEntries, ENTRIES);
  await captureScreen("pain-log");

  await pressControl("pain.areas.upperBack");
  await captureScreen("pain-entry-edit");
  await pressControl("common.close");

  await swipeRow(driver, page.getByRole("button", { name: ENTRIES[0].note }));
  await captureScreen("pain-log-delete");
  await pressControl("common.delete");
  await captureScreen("pain-log-deleted");
  await runInApp(({ services }) => services.notices.dismiss());

  await navigateTo("/pain/entry?id=unknown&localDate=2027-01-08");
  await captureScreen("pain-entry-missing");

  await pressControl("common.close");
  await pressControl("common.back");
  await runInApp(({ adapters }) => adapters.storage.setUnreadable(true));
  await pressControl("pain.title");
  await captureScreen("pain-log-error");
}

export async function capturePainForm(driver) {
  const { calibrateMode, captureScreen, navigateTo, page, pressControl, runInApp } = driver;
  const intensityInput = page.locator("#root input");
  const noteInput = page.locator("#root textarea");
  await calibrateMode();
  await navigateTo("/pain/entry");
  await captureScreen("pain-entry-new");

  await intensityInput.fill("3");
  await pressControl("pain.form.increase");
  await noteInput.fill(ENTRIES[0].note);
  await captureScreen("pain-entry-filled");

  await pressControl("common.close");
  await captureScreen("pain-entry-discard");
  await pressControl("pain.confirmDiscard.cancel");

  await pressControl("pain.form.time");
  await captureScreen("pain-entry-time");
  await page.locator("[type=datetime-local]").fill("2027-01-08T23:00");
  await pressControl("common.done");
  await noteInput.fill(`${ENTRIES[2].note} `.repeat(3));
  await intensityInput.fill("11");
  await captureScreen("pain-entry-invalid");

  await pressControl("common.close");
  await pressControl("pain.confirmDiscard.confirm");
  await navigateTo("/pain/entry");
  await pressControl("pain.form.increase");
  await runInApp(({ adapters }) => adapters.storage.setUnreadable(true));
  await pressControl("pain.form.save");
  await captureScreen("pain-entry-save-failed");
}
