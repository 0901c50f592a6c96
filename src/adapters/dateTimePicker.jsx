import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";

/** Returns `{ InlinePicker }` on iOS, whose picker is a view, and `{ openDialogs }` on Android. */
export function createDateTimePicker() {
  return Platform.OS === "ios" ? { InlinePicker } : { openDialogs };
}

/** Wheels for the date and the time. `onChange` receives a Date each time that one settles. */
function InlinePicker({ value, maximumDate, onChange }) {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      value={value}
      maximumDate={maximumDate}
      style={styles.wheels}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/**
 * Asks for a date and then a time. Resolves to a Date, or to null if either dialog is cancelled.
 * The time dialog has no maximum, so the result can be later in the day than `maximumDate`.
 */
async function openDialogs({ value, maximumDate }) {
  const date = await openDialog({ mode: "date", value, maximumDate });
  return date && openDialog({ mode: "time", value: date });
}

function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      // Opening fails without a foreground activity, when nobody could answer the dialog anyway.
      onError: () => resolve(null),
    });
  });
}

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
