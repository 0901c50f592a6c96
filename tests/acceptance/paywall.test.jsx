import { screen } from "expo-router/testing-library";

import { createFakeHeadMotion } from "../../dev/fakeHeadMotion";
import { createFakeLiveActivity } from "../../dev/fakeLiveActivity";
import { pressAndAwaitStore, renderWithStore } from "../support/billingScreens";
import { pressControl, renderCalibratedApp } from "../support/renderApp";

const LOCK_SCREEN_BENEFIT = "Hands-free timer on your Lock Screen";

describe("check 8: for a free user", () => {
  test.each([
    ["Month", "/insights", "radio"],
    ["Year", "/insights", "radio"],
    ["Export", "/settings", "button"],
  ])("%s opens the paywall", async (name, initialUrl, role) => {
    await renderWithStore(initialUrl);

    await pressControl(new RegExp(`^${name}.*Locked`), role);

    expect(screen).toHavePathname("/paywall");
  });
});

describe("the offer", () => {
  test("shows three products with the store's prices", async () => {
    await renderWithStore("/paywall");

    expect(screen.getAllByText(/^\$[\d.]+$/).map(({ props }) => props.children)).toEqual([
      "$29.99",
      "$2.99",
      "$59.99",
    ]);
  });

  test.each([
    [/^Annual/, "$29.99 a year after 7 days. Renews until you cancel."],
    [/^Weekly/, "$2.99 a week. Renews until you cancel."],
    [/^Lifetime/, "One payment of $59.99. Nothing renews."],
  ])("states the terms of %s", async (name, expectedTerms) => {
    await renderWithStore("/paywall");

    await pressControl(name, "radio");

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  test("mentions no trial to an ineligible user", async () => {
    await renderWithStore("/paywall", (billing) => billing.setTrialIneligible(true));

    expect(screen.getByRole("button", { name: "Purchase annual plan" })).toBeEnabled();
    expect(screen.queryByText(/trial|days/)).toBeNull();
  });

  test("disables Purchase while the store is slow", async () => {
    await renderWithStore("/paywall", (billing) => billing.setSlow(true));

    expect(screen.getByRole("button", { name: "Loading prices", busy: true })).toBeDisabled();
  });

  test("disables its buttons while the store is unreachable", async () => {
    await renderWithStore("/paywall", (billing) => billing.setOffline(true));

    expect(screen.getByText("Prices unavailable, try again")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Purchase" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  });

  test("loads the prices on Try again", async () => {
    const { adapters } = await renderWithStore("/paywall", (billing) => billing.setOffline(true));

    adapters.billing.setOffline(false);
    await pressAndAwaitStore("Try again");

    expect(screen.getByRole("button", { name: "Start free trial" })).toBeEnabled();
  });

  test.each([
    ["available", true, 1],
    ["available", false, 0],
    ["unsupported", true, 0],
  ])(
    "with earbuds %s and live activity support %s lists the Lock Screen %i times",
    async (status, isSupported, expectedCount) => {
      const headMotion = createFakeHeadMotion();
      headMotion.setStatus(status);
      const liveActivity = createFakeLiveActivity({ isSupported });

      await renderCalibratedApp({
        mode: "camera",
        initialUrl: "/paywall",
        adapters: { headMotion, liveActivity },
      });

      expect(screen.queryAllByText(LOCK_SCREEN_BENEFIT)).toHaveLength(expectedCount);
    },
  );

  test("links to the bundled terms", async () => {
    await renderWithStore("/paywall");

    await pressControl("Terms of use", "link");

    expect(screen.getByText(/^A subscription works for 7 days/)).toBeOnTheScreen();
  });

  test("links to Privacy", async () => {
    await renderWithStore("/paywall");

    await pressControl("Privacy", "link");

    expect(screen).toHavePathname("/privacy");
  });
});
