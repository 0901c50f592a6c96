import { loadSampleHistory } from "../sampleHistory";
import { Action, Section } from "./controls";

const DAY_COUNTS = { "3 days": 3, "4 weeks": 28, "2 years": 730 };

export default function HistoryControls({ app }) {
  return (
    <Section title="Sample history">
      {Object.entries(DAY_COUNTS).map(([label, dayCount]) => (
        <Action key={label} label={label} onPress={() => loadSampleHistory(app, dayCount)} />
      ))}
    </Section>
  );
}
