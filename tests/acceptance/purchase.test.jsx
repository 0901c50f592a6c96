import { screen } from "expo-router/testing-library";

import { pressAndAwaitStore, renderWithStore } from "../support/billingScreens";
import {
  advanceTime,
  applyChange,
  pressButtonTwice,
  pressControl,
  startCheckIn,
} from "../support/renderApp";

async function purchaseAnnual() {
  await advanceTime(1);
  await pressAndAwaitStore("Start free trial");
  await pressControl("Continue");
}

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
  ])("that is %s shows a notice and can be repeated", async (errorCode, expectedNotice) => {
    await renderWithStore("/paywall", (billing) => billing.setPurchaseErrorCode(errorCode));

    await pressAndAwaitStore("Start free trial");

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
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
    const { adapters } = await renderWithStore("/paywall?feature=year");
    adapters.billing.setOwnedProduct("annual");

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
