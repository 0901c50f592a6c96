import { runInNewContext } from "node:vm";

import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { render } from "@testing-library/react-native";
import { jsx, jsxs } from "react/jsx-runtime";

import { createLiveActivityContent } from "@/services/liveActivityContent";
import { createLocaleService } from "@/services/localeService";

import { ACTIVITY_THEME } from "./activityTheme";
import layoutSource from "./SessionActivity";
import { createFakeAdapters } from "../../../dev/createFakeAdapters";

const NOW_MS = new Date(2027, 0, 8, 10, 41).getTime();
const locale = createLocaleService({ adapters: createFakeAdapters() });

/** Evaluates the compiled layout as the widget extension does: with @expo/ui and JSX as globals. */
function evaluateLayout({ view, isStale = false } = {}) {
  const content = createLiveActivityContent({
    view: { phase: "running", elapsedSec: 192, heldTallSec: 167, ...view },
    isSensorSilent: false,
    nowMs: NOW_MS,
    t: locale.i18n.t,
    formatters: locale.store.getState().formatters,
  });
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  const createLayout = runInNewContext(`(${layoutSource})`, globals);
  return createLayout({ ...content, theme: ACTIVITY_THEME }, { isStale });
}

/** Returns each value of `propName` that reaches a native view of `element`. */
function listNativeProps(element, propName) {
  return render(element)
    .root.findAll((node) => typeof node.type === "string" && propName in node.props)
    .map((node) => node.props[propName]);
}

test("the banner shows the posture and the held-tall time", () => {
  expect(listNativeProps(evaluateLayout().banner, "text")).toEqual([
    "Tall",
    "Aplomb",
    "Nice and easy.",
    "2:47",
    "Held tall",
    "Elapsed",
  ]);
});

describe.each(["banner", "compactTrailing", "expandedBottom"])("the time in %s", (region) => {
  test("counts up from the elapsed time", () => {
    const element = evaluateLayout()[region];

    expect(listNativeProps(element, "timerInterval")).toMatchObject([{ lower: NOW_MS - 192_000 }]);
    expect(listNativeProps(element, "countsDown")).toEqual([false]);
  });

  test("is fixed while paused", () => {
    const element = evaluateLayout({ view: { phase: "paused" } })[region];

    expect(listNativeProps(element, "timerInterval")).toEqual([]);
    expect(listNativeProps(element, "text")).toContain("3:12");
  });

  test("is a dash when a paused activity is stale", () => {
    const element = evaluateLayout({ view: { phase: "paused" }, isStale: true })[region];

    expect(listNativeProps(element, "text")).toContain("–");
  });
});

test("the minimal island tells a drift by its symbol, not by colour alone", () => {
  const { minimal } = evaluateLayout({ view: { isDrifting: true } });

  expect(listNativeProps(minimal, "systemName")).toEqual(["arrow.down.forward"]);
});

test("no region shows a posture when stale", () => {
  const elements = Object.values(evaluateLayout({ view: { isDrifting: true }, isStale: true }));
  const listValues = (name) => elements.flatMap((element) => listNativeProps(element, name));

  expect(listValues("text")).not.toContain("Drifting");
  expect(new Set(listValues("systemName"))).toEqual(new Set(["headphones"]));
});

test("the stale banner dates the held-tall time", () => {
  const { banner } = evaluateLayout({ isStale: true });

  expect(listNativeProps(banner, "text")).toContain("Held tall as of 10:41");
});
