import { screen } from "expo-router/testing-library";

import { createFakeSystem } from "../../dev/fakeSystem";
import { pressControl, renderCalibratedApp } from "../support/renderApp";

describe("Learn", () => {
  test.each([
    "There is no perfect posture",
    "Head tilt and neck load",
    "Short breaks",
    "Cues and habits",
    "Your desk and screen",
    "Exercise and getting help",
  ])("a free user reads “%s” with its takeaway, limits and sources", async (title) => {
    await renderCalibratedApp({ initialUrl: "/learn" });

    await pressControl(new RegExp(`^${title}`));

    for (const name of [title, "Try this", "Limits", "Sources"]) {
      expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
    }
  });

  test("the emergency signs have their own heading", async () => {
    await renderCalibratedApp({ initialUrl: "/article/exercise" });

    expect(screen.getByRole("heading", { name: "When it’s an emergency" })).toBeOnTheScreen();
    expect(screen.getByText("Loss of bladder or bowel control")).toBeOnTheScreen();
  });

  test("a source opens in the browser", async () => {
    const { adapters } = await renderCalibratedApp({ initialUrl: "/article/cues" });

    await pressControl(/^How are habits formed/, "link");

    expect(adapters.system.openedTargets).toEqual(["https://doi.org/10.1002/ejsp.674"]);
  });

  test("a source that cannot be opened gives a notice", async () => {
    const { adapters } = await renderCalibratedApp({ initialUrl: "/article/cues" });
    jest.spyOn(adapters.system, "openUrl").mockRejectedValue(new Error("No activity found"));

    await pressControl(/^How are habits formed/, "link");

    expect(screen.getByRole("alert")).toHaveTextContent(/^The link couldn’t be opened/);
  });

  test("Back returns to the list after reading on to the next article", async () => {
    await renderCalibratedApp({ initialUrl: "/learn" });
    await pressControl(/^Short breaks/);
    await pressControl(/^Cues and habits/);
    expect(screen).toHavePathname("/article/cues");

    await pressControl("Back");

    expect(screen).toHavePathname("/learn");
  });

  test("a link to an unknown article is explained", async () => {
    await renderCalibratedApp({ initialUrl: "/article/unknown" });

    expect(screen.getByText("This read isn’t here")).toBeOnTheScreen();
  });
});

describe("About", () => {
  test("carries the not-medical notice", async () => {
    await renderCalibratedApp({ initialUrl: "/about" });

    expect(
      screen.getByText(/not a medical device.*see a qualified professional/),
    ).toBeOnTheScreen();
  });

  test("shows the installed version", async () => {
    const system = { ...createFakeSystem(), appVersion: "2.3.4" };

    await renderCalibratedApp({ initialUrl: "/about", adapters: { system } });

    expect(screen.getByText("Version 2.3.4")).toBeOnTheScreen();
  });

  test.each([
    ["Privacy", "/privacy"],
    ["Terms of use", "/terms"],
  ])("links to %s", async (name, expectedPathname) => {
    await renderCalibratedApp({ initialUrl: "/about" });

    await pressControl(name);

    expect(screen).toHavePathname(expectedPathname);
  });

  test.each([
    ["Plus Jakarta Sans", /^SIL OPEN FONT LICENSE Version 1.1/],
    ["IBM Plex Sans Arabic", /^SIL OPEN FONT LICENSE Version 1.1/],
    ["Ionicons", /^Permission is hereby granted/],
    ["MediaPipe", /^Apache License Version 2.0/],
  ])("opens the licence of %s", async (name, expectedText) => {
    await renderCalibratedApp({ initialUrl: "/about" });

    await pressControl(new RegExp(`^${name}`));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
