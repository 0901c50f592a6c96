import { useStore } from "zustand";

import Typography from "@/components/common/Typography";

import { Section, Toggle } from "./controls";
import LockScreenPreview from "./LockScreenPreview";

export default function LiveActivityControls({ app: { adapters } }) {
  const { store, setDisabled, setDroppingUpdates } = adapters.liveActivity;
  const { activity } = useStore(store);

  return (
    <Section title="Lock Screen">
      <Toggle label="Live activities off" onChange={setDisabled} />
      <Toggle label="Drop updates" onChange={setDroppingUpdates} />
      {activity ? (
        <LockScreenPreview {...activity} />
      ) : (
        <Typography preset="caption" color="textSecondary">
          A subscriber’s earbud check-in appears here.
        </Typography>
      )}
    </Section>
  );
}
