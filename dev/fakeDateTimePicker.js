/** A `dateTimePicker` whose dialogs answer with the Date given to `setSelection`, or cancel. */
export function createFakeDateTimePicker() {
  let selection = null;

  return {
    openDialogs: async () => selection,

    setSelection(date) {
      selection = date;
    },
  };
}
