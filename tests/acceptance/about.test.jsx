import { screen } from "expo-router/testing-library";

import { createFakeSystem } from "../../dev/fakeSystem";
import { pressControl, renderCalibratedApp } from "../support/renderApp";

test("carries the not-medical notice", async () => {
  await renderCalibratedApp({ initialUrl: "/about" });

  expect(screen.getByText(/not a medical device.*see a qualified professional/)).toBeOnTheScreen();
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
