import { createFakeBilling } from "../../dev/fakeBilling";
import { advanceClock, installFakeClock } from "../../tests/support/fakeClock";
import { enterForeground, launchServices, relaunchApp } from "../../tests/support/launchServices";

const DAY_SEC = 86_400;

installFakeClock();

let app;

const isPaid = () => app.services.entitlement.store.getState().isPaid;

function shiftClock(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_SEC * 1000);
}

async function grantThenDisconnect(productId) {
  app.adapters.billing.grantProduct(productId);
  app.adapters.billing.setOffline(true);
  await advanceClock(0);
}

beforeEach(async () => {
  app = await launchServices();
});

describe("with a reachable store", () => {
  test("starts on the free tier", () => {
    expect(isPaid()).toBe(false);
  });

  test("finds an earlier purchase at launch", async () => {
    app.adapters.billing.setOwnedProduct("annual");

    app = await relaunchApp(app);

    expect(isPaid()).toBe(true);
  });

  test("revokes a refunded lifetime purchase", () => {
    app.adapters.billing.grantProduct("lifetime");

    app.adapters.billing.revokeProduct();

    expect(isPaid()).toBe(false);
  });

  test.each([
    ["on entering the foreground", enterForeground],
    ["within an hour while the app stays open", () => advanceClock(3600)],
  ])("detects a lapse %s", async (_name, triggerCheck) => {
    app.adapters.billing.grantProduct("weekly");
    app.adapters.billing.setOwnedProduct(null);

    await triggerCheck(app);

    expect(isPaid()).toBe(false);
  });

  test("keeps a subscription that the store confirms past its expiresAt", async () => {
    app.adapters.billing.grantProduct("weekly");

    await advanceClock(8 * DAY_SEC);

    expect(isPaid()).toBe(true);
  });

  test("discards a check that started before a purchase", async () => {
    const staleEntitlement = { active: false, productId: null, expiresAt: null };
    jest.spyOn(app.adapters.billing, "getEntitlement").mockResolvedValue(staleEntitlement);

    app.adapters.appState.enterForeground();
    app.adapters.billing.grantProduct("annual");
    await advanceClock(0);

    expect(isPaid()).toBe(true);
  });
});

describe("with an unreachable store", () => {
  test("starts from the cache without waiting for the store", async () => {
    app.adapters.billing.grantProduct("annual");
    await advanceClock(0);
    const billing = { ...createFakeBilling(), getEntitlement: () => new Promise(() => {}) };

    app = await relaunchApp(app, { billing });

    expect(app.services.startup.store.getState().status).toBe("ready");
    expect(isPaid()).toBe(true);
  });

  test("trusts a subscription for exactly 7 days while the app stays open", async () => {
    await grantThenDisconnect("annual");

    await advanceClock(7 * DAY_SEC - 1);
    expect(isPaid()).toBe(true);
    await advanceClock(1);
    expect(isPaid()).toBe(false);
  });

  test("locks at launch after 7 days", async () => {
    await grantThenDisconnect("annual");

    shiftClock(7);
    app = await relaunchApp(app);

    expect(isPaid()).toBe(false);
  });

  test("unlocks again at the next successful check", async () => {
    await grantThenDisconnect("annual");
    shiftClock(8);
    await enterForeground(app);

    app.adapters.billing.setOffline(false);
    await advanceClock(60);

    expect(isPaid()).toBe(true);
  });

  test("never expires lifetime", async () => {
    await grantThenDisconnect("lifetime");

    shiftClock(3650);
    app = await relaunchApp(app);

    expect(isPaid()).toBe(true);
  });
});

describe("with a clock that is set backwards", () => {
  test("stays locked once the trust has expired", async () => {
    await grantThenDisconnect("annual");
    shiftClock(8);
    await enterForeground(app);

    shiftClock(-7);
    app = await relaunchApp(app);

    expect(isPaid()).toBe(false);
  });

  test("keeps only the trust that remained", async () => {
    await grantThenDisconnect("annual");
    shiftClock(6);
    await enterForeground(app);

    shiftClock(-30);
    app = await relaunchApp(app);
    expect(isPaid()).toBe(true);
    await advanceClock(DAY_SEC);
    expect(isPaid()).toBe(false);
  });
});

test("loading prices confirms a subscription whose trust had run out", async () => {
  await grantThenDisconnect("annual");
  shiftClock(8);
  await advanceClock(60);

  app.adapters.billing.setOffline(false);
  app.services.entitlement.getProducts();
  await advanceClock(5);

  expect(isPaid()).toBe(true);
});
