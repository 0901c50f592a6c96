import { router } from "expo-router";
import { fireEvent, screen } from "expo-router/testing-library";
import { View } from "react-native";

import { listEntryLabels, openPainLog, WEDNESDAY } from "../support/painLogScreens";
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
  renderCalibratedApp,
} from "../support/renderApp";

const INTENSITY_LABEL = "How strong, from 0 to 10?";

async function openNewEntry() {
  const app = await openPainLog([]);
  await pressControl("Add entry");
  return app;
}

async function openStoredEntry() {
  const app = await openPainLog([WEDNESDAY]);
  await pressControl(/^Neck/);
  return app;
}

describe("check 10: adding, editing and deleting an entry", () => {
  test("intensity 11 is refused with a message", async () => {
    const { services } = await openNewEntry();

    await enterText(INTENSITY_LABEL, "11");
    await pressControl("Save entry");

    expect(screen.getByRole("alert")).toHaveTextContent("That’s outside the scale. Use 0 to 10.");
    expect(await services.painLog.findLastEntryDate()).toBeNull();
  });

  test("intensity 4 is saved and listed", async () => {
    await openNewEntry();

    await pressControl("Shoulders", "radio");
    await enterText(INTENSITY_LABEL, "4");
    await enterText("Note", "After calls");
    await pressControl("Save entry");

    expect(screen).toHavePathname("/pain");
    expect(listEntryLabels()).toEqual([
      expect.stringMatching(/^Shoulders, 4 out of 10, 0?9:00, After calls$/),
    ]);
  });

  test("an edit replaces the entry", async () => {
    await openStoredEntry();

    await pressControl("Increase intensity");
    await pressControl("Save entry");

    expect(listEntryLabels()).toEqual(["Neck, 5 out of 10, 14:30"]);
  });

  test("a confirmed deletion from the form empties the log", async () => {
    await openStoredEntry();

    await pressControl("Delete entry");
    await pressControl("Delete");

    expect(screen).toHavePathname("/pain");
    expect(screen.getByText("No entries yet.")).toBeOnTheScreen();
  });
});

describe("the form", () => {
  test("stores one entry on a double tap on Save", async () => {
    await openNewEntry();
    await enterText(INTENSITY_LABEL, "4");

    fireEvent.press(screen.getByRole("button", { name: "Save entry" }));
    await pressControl("Save entry");

    expect(screen).toHavePathname("/pain");
    expect(listEntryLabels()).toHaveLength(1);
  });

  test("keeps what was typed after a failed save", async () => {
    const { adapters } = await openStoredEntry();
    await enterText("Note", "After calls");
    adapters.storage.setUnreadable(true);

    await pressControl("Save entry");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Not saved/);
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("After calls");
  });

  test("reports a failed deletion", async () => {
    const { adapters } = await openStoredEntry();
    adapters.storage.setUnreadable(true);

    await pressControl("Delete entry");
    await pressControl("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Not deleted/);
  });

  test("stays open when the entry is deleted elsewhere", async () => {
    const { services } = await openStoredEntry();
    await enterText("Note", "After calls");
    const [entry] = (await services.painLog.readPage()).days[0].entries;

    await applyChange(() => services.painLog.removeEntry(entry));

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("After calls");
  });

  test("shows the saved values when it is opened again", async () => {
    await openStoredEntry();
    await enterText(INTENSITY_LABEL, "2");
    await pressControl("Save entry");

    await pressControl(/^Neck/);

    expect(screen.getByLabelText(INTENSITY_LABEL)).toHaveDisplayValue("2");
  });

  test("counts an emoji in the note as one character", async () => {
    await openNewEntry();

    await enterText("Note", "ok 🙂");

    expect(screen.getByText("4 / 280")).toBeOnTheScreen();
  });

  test("suggests medical advice for severe pain", async () => {
    await openNewEntry();

    await enterText(INTENSITY_LABEL, "7");

    expect(screen.getByText(/please get medical advice/)).toBeOnTheScreen();
  });

  test("moves the entry to the selected day", async () => {
    const { adapters } = await openStoredEntry();
    adapters.dateTimePicker.setSelection(new Date(2027, 0, 7, 18, 15));

    await pressControl(/^Date and time/);
    await pressControl("Save entry");

    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
    expect(listEntryLabels()).toEqual(["Neck, 4 out of 10, 18:15"]);
  });

  test("takes the time from a picker that is a view", async () => {
    const InlinePicker = (props) => <View testID="picker" {...props} />;
    await renderCalibratedApp({
      initialUrl: "/pain/entry",
      adapters: { dateTimePicker: { InlinePicker } },
    });

    await pressControl(/^Date and time/);
    fireEvent(screen.getByTestId("picker"), "change", WEDNESDAY);
    await advanceTime(0);
    await pressControl("Done");

    expect(screen.getByText("Wednesday · 14:30")).toBeOnTheScreen();
  });

  test("refuses a time in the future", async () => {
    const { adapters } = await openStoredEntry();
    adapters.dateTimePicker.setSelection(new Date(2027, 0, 8, 23));

    await pressControl(/^Date and time/);
    await pressControl("Save entry");

    expect(screen.getByRole("alert")).toHaveTextContent(/^That time is still to come/);
  });

  test("explains a link to an entry that does not exist", async () => {
    await renderCalibratedApp({ initialUrl: "/pain/entry?id=unknown&localDate=2027-01-08" });

    expect(screen.getByText("This entry is no longer here")).toBeOnTheScreen();
  });
});

describe("closing the form", () => {
  test("asks nothing when nothing has changed", async () => {
    await openStoredEntry();

    await pressControl("Close");

    expect(screen).toHavePathname("/pain");
  });

  test("drops the changes after confirmation", async () => {
    await openStoredEntry();
    await enterText(INTENSITY_LABEL, "6");

    await pressControl("Close");
    await pressControl("Discard");

    expect(screen).toHavePathname("/pain");
    expect(listEntryLabels()).toEqual(["Neck, 4 out of 10, 14:30"]);
  });

  test("by the system's back action can be cancelled", async () => {
    await openNewEntry();
    await enterText("Note", "After calls");

    await applyChange(router.back);
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("After calls");
  });
});
