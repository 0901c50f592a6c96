import { useStore } from "zustand";

import Typography from "@/components/common/Typography";

import { Choice, Section, Toggle } from "./controls";

const AVAILABILITY_OPTIONS = {
  Available: "available",
  "Not installed": "installRequired",
  Unavailable: "unavailable",
};

export default function HealthControls({ app: { adapters } }) {
  const { health, appState } = adapters;
  const records = Object.values(useStore(health.recordStore));
  const durations = records.map(({ start, end }) => `${(end - start) / 1000} s`);

  /** On a phone these change outside the app, which notices on its return to the foreground. */
  const applyOutsideApp = (setValue) => (value) => {
    setValue(value);
    appState.enterForeground();
  };

  return (
    <Section title="Health store">
      <Toggle label="Deny or revoke" onChange={applyOutsideApp(health.setDenied)} />
      <Toggle label="Calls fail" onChange={applyOutsideApp(health.setFailing)} />
      <Choice options={AVAILABILITY_OPTIONS} onChange={applyOutsideApp(health.setAvailability)} />
      <Typography preset="caption" color="textSecondary">
        Mindful intervals: {durations.join(", ") || "none"}
      </Typography>
    </Section>
  );
}
