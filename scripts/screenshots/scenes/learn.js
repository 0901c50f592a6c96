import { ARTICLES } from "@/constants/articles";

async function scrollToHeading({ page, translateKey }, key) {
  const heading = page.getByRole("heading", { name: await translateKey(key), exact: true });
  await heading.evaluate((element) => element.parentElement.parentElement.scrollIntoView());
}

export async function captureLearn(driver) {
  const { calibrateMode, captureScreen, navigateTo, page, pressControl } = driver;
  await calibrateMode();
  await pressControl("tabs.learn", "tab");
  await captureScreen("learn");

  for (const { id, order, titleKey, emergencyKey } of ARTICLES) {
    await pressControl(titleKey);
    await captureScreen(`article-${id}`);
    if (order === 1) {
      await scrollToHeading(driver, "learn.takeaway");
      await captureScreen("article-limits");
      await page.locator("#root").getByRole("button").last().scrollIntoViewIfNeeded();
      await captureScreen("article-end");
    }
    if (emergencyKey) {
      await scrollToHeading(driver, `${emergencyKey}.heading`);
      await captureScreen("article-emergency");
    }
  }

  await navigateTo("/article/unknown");
  await captureScreen("article-missing");
}

export async function captureAbout({ calibrateMode, captureScreen, navigateTo, page }) {
  await calibrateMode();
  await navigateTo("/about");
  await captureScreen("about");

  await page.getByRole("button", { name: "MediaPipe" }).scrollIntoViewIfNeeded();
  await captureScreen("about-end");
  await page.getByRole("button", { name: "Plus Jakarta Sans" }).click();
  await captureScreen("about-license");
}
