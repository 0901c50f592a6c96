import { screen } from "expo-router/testing-library";

import { createRepositories } from "@/repositories/createRepositories";

import { createFakeHeadMotion } from "../../dev/fakeHeadMotion";
import { launchServices } from "../support/launchServices";
import { advanceTime, pressControl, renderScreens } from "../support/renderApp";

test("check 1: onboarding and an earbud calibration lead to Today with no sessions", async () => {
  const { adapters } = await renderScreens(await launchServices());
  adapters.headMotion.setPitch(4);

  for (let index = 0; index < 4; index += 1) await pressControl("Continue");
  await pressControl("Set my position");
  await advanceTime(1);
  await pressControl("I’m ready");
  await advanceTime(9);
  await pressControl("Save my position");

  expect(screen).toHavePathname("/");
  expect(screen.getByText("0 check-ins")).toBeOnTheScreen();
  expect(await createRepositories(adapters.storage).calibrations.listCurrent()).toMatchObject([
    { mode: "earbud", active: true, neutralPitch: 4, noise: 0, thresholdDeg: 12 },
  ]);
});

describe("onboarding", () => {
  test("defaults to desk mode on a phone without earbud motion", async () => {
    const headMotion = createFakeHeadMotion();
    headMotion.setStatus("unsupported");
    await renderScreens(await launchServices({ headMotion }));

    for (let index = 0; index < 3; index += 1) await pressControl("Continue");

    expect(screen.getByRole("radio", { name: /^Desk/ })).toBeChecked();
  });

  test.each(["/session", "/settings", "/export", "/unknown"])(
    "is not skipped by a link to %s",
    async (url) => {
      await renderScreens(await launchServices(), url);

      expect(screen).toHavePathname("/onboarding");
    },
  );
});

test("Privacy opened by a link on a fresh install closes to onboarding", async () => {
  await renderScreens(await launchServices(), "/privacy");

  await pressControl("Close");

  expect(screen).toHavePathname("/onboarding");
});
