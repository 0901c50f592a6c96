import { useState } from "react";
import { useStore } from "zustand";

import SliderCard from "@/components/common/SliderCard";

import { Action, Section } from "./controls";

export default function HeadControls({ app: { adapters, autoSlump } }) {
  const { headMotion } = adapters;
  const { isEnabled } = useStore(autoSlump.store);
  const [pitchDeg, setPitchDeg] = useState(0);

  const scripts = {
    "+15° for 5 s": () => headMotion.setPitch(15, 5),
    "+20° for 130 s": () => headMotion.setPitch(20, 130),
    "Breathe ±2°": () => headMotion.oscillatePitch(2),
    "Fidget ±10°": () => headMotion.oscillatePitch(10),
  };

  function runManually(runScript) {
    autoSlump.setEnabled(false);
    runScript();
  }

  function changePitch(nextPitchDeg) {
    setPitchDeg(nextPitchDeg);
    runManually(() => headMotion.setPitch(nextPitchDeg));
  }

  function toggleAutoSlump() {
    changePitch(0);
    autoSlump.setEnabled(!isEnabled);
  }

  return (
    <>
      <SliderCard
        label="Head angle"
        value={pitchDeg}
        valueText={isEnabled ? "Auto" : `${pitchDeg}°`}
        min={-15}
        max={35}
        step={1}
        minCaption="Looking up"
        maxCaption="Chin down"
        onChange={changePitch}
      />
      <Section title="Head scripts">
        <Action label="Slump now and then" isSelected={isEnabled} onPress={toggleAutoSlump} />
        {Object.entries(scripts).map(([label, runScript]) => (
          <Action key={label} label={label} onPress={() => runManually(runScript)} />
        ))}
      </Section>
    </>
  );
}
