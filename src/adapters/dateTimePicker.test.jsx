import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createDateTimePicker } from "./dateTimePicker";

const mockOpenDateDialog = jest.fn();
const mockOpenTimeDialog = jest.fn();

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: (options) => mockOpenDateDialog(options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: (options) => mockOpenTimeDialog(options),
}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

const VALUE_MS = Date.parse("2027-01-08T09:00:00Z");
const MAXIMUM_MS = Date.parse("2027-01-08T09:30:00Z");
const SELECTED_DATE_MS = Date.parse("2027-01-06T09:00:00Z");
const SELECTED_TIME_MS = Date.parse("2027-01-06T18:15:00Z");
const OPTIONS = { value: new Date(VALUE_MS), maximumDate: new Date(MAXIMUM_MS) };

const { InlinePicker, openDialogs } = createDateTimePicker();

if (Platform.OS === "ios") {
  describe("InlinePicker", () => {
    test("shows date and time wheels that stop at maximumDate", () => {
      render(<InlinePicker {...OPTIONS} />);

      expect(screen.root.props).toMatchObject({
        mode: "datetime",
        displayIOS: "spinner",
        date: VALUE_MS,
        maximumDate: MAXIMUM_MS,
      });
    });

    test("reports the native timestamp as a Date", () => {
      const onChange = jest.fn();
      render(<InlinePicker {...OPTIONS} onChange={onChange} />);

      fireEvent(screen.root, "change", { nativeEvent: { timestamp: SELECTED_TIME_MS } });

      expect(onChange.mock.calls).toEqual([[new Date(SELECTED_TIME_MS)]]);
    });
  });
} else {
  describe("openDialogs", () => {
    beforeEach(() => {
      mockOpenDateDialog
        .mockReset()
        .mockResolvedValue({ action: "dateSetAction", timestamp: SELECTED_DATE_MS });
      mockOpenTimeDialog
        .mockReset()
        .mockResolvedValue({ action: "timeSetAction", timestamp: SELECTED_TIME_MS });
    });

    test("resolves to the selected date and time", async () => {
      expect(await openDialogs(OPTIONS)).toEqual(new Date(SELECTED_TIME_MS));
    });

    test("limits the date dialog to maximumDate", async () => {
      await openDialogs(OPTIONS);

      expect(mockOpenDateDialog.mock.calls).toMatchObject([[{ maximumDate: MAXIMUM_MS }]]);
    });

    test("opens the time dialog on the selected date", async () => {
      await openDialogs(OPTIONS);

      expect(mockOpenTimeDialog.mock.calls).toMatchObject([[{ value: SELECTED_DATE_MS }]]);
    });

    test("asks for no time after the date dialog is cancelled", async () => {
      mockOpenDateDialog.mockResolvedValue({ action: "dismissedAction" });

      await openDialogs(OPTIONS);

      expect(mockOpenTimeDialog).not.toHaveBeenCalled();
    });

    test("resolves to null when the time dialog is cancelled", async () => {
      mockOpenTimeDialog.mockResolvedValue({ action: "dismissedAction" });

      expect(await openDialogs(OPTIONS)).toBeNull();
    });

    test("resolves to null when a dialog cannot open", async () => {
      mockOpenDateDialog.mockRejectedValue(new Error("E_NO_ACTIVITY"));

      expect(await openDialogs(OPTIONS)).toBeNull();
    });
  });
}
