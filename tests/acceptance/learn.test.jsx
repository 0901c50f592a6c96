import { screen } from "expo-router/testing-library";

import { pressControl, renderCalibratedApp } from "../support/renderApp";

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
