import { screen } from "expo-router/testing-library";

import { createFakeHeadMotion } from "../../dev/fakeHeadMotion";
import { createFakeLiveActivity } from "../../dev/fakeLiveActivity";
import {
  advanceTime,
  applyChange,
  pressButtonTwice,
  pressControl,
  renderCalibratedApp,
  startCheckIn,
} from "../support/renderApp";

const LOCK_SCREEN_BENEFIT = "Hands-free timer on your Lock Screen";

/** Renders `initialUrl` after `prepareStore(billing)`, and waits for the store's response. */
async function renderWithStore(initialUrl, prepareStore) {
  const prepare = (app) => prepareStore?.(app.adapters.billing);
  const app = await renderCalibratedApp({ initialUrl, prepare });
  await advanceTime(1);
  return app;
}

async function pressAndAwaitStore(name) {
  await pressControl(name);
  await advanceTime(1);
}

async function purchaseAnnual() {
  await advanceTime(1);
  await pressAndAwaitStore("Start free trial");
  await pressControl("Continue");
}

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

describe("check 9: purchasing the annual product", () => {
  test.each(["Month", "Year"])("opens the %s view that was tapped", async (name) => {
    await renderWithStore("/insights");
    await pressControl(`${name}, Locked`, "radio");

    await purchaseAnnual();

    expect(screen.getByRole("radio", { name })).toBeChecked();
  });

  test("opens Export if that was tapped", async () => {
    await renderWithStore("/settings");
    await pressControl(/^Export/);

    await purchaseAnnual();

    expect(screen.getByRole("button", { name: "Share PDF" })).toBeOnTheScreen();
  });

  test("lets a session continue past 5:00", async () => {
    const app = await renderWithStore("/");
    await pressControl(/5:00 max/);
    await purchaseAnnual();

    await startCheckIn(app);
    await advanceTime(360.5);

    expect(screen).toHavePathname("/session");
    expect(screen.getByText("6:00")).toBeOnTheScreen();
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
  ])("states the terms of %s", async (name, terms) => {
    await renderWithStore("/paywall");

    await pressControl(name, "radio");

    expect(screen.getByText(terms)).toBeOnTheScreen();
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

describe("a purchase", () => {
  test("starts once on a double tap", async () => {
    const { adapters } = await renderWithStore("/paywall");
    jest.spyOn(adapters.billing, "purchase");

    await pressButtonTwice("Start free trial");

    expect(screen.getByRole("button", { name: "Waiting for the store" })).toBeDisabled();
    expect(adapters.billing.purchase.mock.calls).toEqual([["annual"]]);
  });

  test.each([
    ["cancelled", /^Purchase cancelled/],
    ["refused", /^The store declined this purchase/],
    ["unreachable", /^The store can’t be reached/],
    ["failed", /^The purchase couldn’t be completed/],
    ["pending", /^Waiting for approval or payment/],
  ])("that is %s shows a notice and can be repeated", async (errorCode, notice) => {
    await renderWithStore("/paywall", (billing) => billing.setPurchaseErrorCode(errorCode));

    await pressAndAwaitStore("Start free trial");

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start free trial" })).toBeEnabled();
  });

  test("completes when its approval arrives", async () => {
    const { adapters } = await renderWithStore("/paywall");
    adapters.billing.setPurchaseErrorCode("pending");
    await pressAndAwaitStore("Start free trial");

    await applyChange(adapters.billing.approvePurchase);

    expect(screen.getByText("Welcome to Aplomb Plus")).toBeOnTheScreen();
  });

  test("is not offered to a subscriber who follows a link to a locked feature", async () => {
    await renderWithStore("/paywall?feature=month", (billing) => billing.grantProduct("weekly"));

    expect(screen.getByText("Welcome to Aplomb Plus")).toBeOnTheScreen();
  });

  test("of another subscription changes the plan", async () => {
    await renderWithStore("/paywall", (billing) => billing.grantProduct("weekly"));

    await pressAndAwaitStore("Purchase annual plan");

    expect(screen.getByText("Your plan is changing")).toBeOnTheScreen();
  });

  test("of lifetime tells a subscriber to cancel the subscription", async () => {
    await renderWithStore("/paywall", (billing) => billing.grantProduct("weekly"));

    await pressControl(/^Lifetime/, "radio");
    await pressAndAwaitStore("Purchase lifetime plan");

    expect(screen.getByText(/^Your subscription isn’t cancelled automatically/)).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  test("on the paywall leads to the feature that was tapped", async () => {
    await renderWithStore("/paywall?feature=year", (billing) => billing.setOwnedProduct("annual"));

    await pressAndAwaitStore("Restore");
    await pressControl("Close");

    expect(screen.getByRole("radio", { name: "Year" })).toBeChecked();
  });

  test("in Settings says when there is nothing to restore", async () => {
    await renderWithStore("/settings");

    await pressAndAwaitStore(/^Restore purchases/);

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("shows the plan after a purchase that started there", async () => {
    await renderWithStore("/settings");
    await pressControl(/^Free plan/);

    await purchaseAnnual();

    expect(screen.getByLabelText("Annual plan, Renews or ends on 8 Jan 2028")).toBeOnTheScreen();
  });

  test("opens the store's subscription page", async () => {
    const app = await renderWithStore("/settings", (billing) => billing.grantProduct("annual"));

    await pressControl(/^Manage subscription/, "link");

    expect(app.adapters.system.openedTargets).toEqual([
      "https://apps.apple.com/account/subscriptions",
    ]);
  });

  test("explains a subscription that has been unconfirmed for 7 days", async () => {
    const app = await renderWithStore("/settings", (billing) => billing.grantProduct("annual"));

    app.adapters.billing.setOffline(true);
    jest.setSystemTime(new Date(2027, 0, 16));
    await applyChange(app.adapters.appState.enterForeground);

    expect(screen.getByText(/^Your subscription couldn’t be confirmed/)).toBeOnTheScreen();
  });
});
