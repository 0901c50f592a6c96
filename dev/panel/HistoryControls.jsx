import { loadSampleHistory } from "../sampleHistory";
import { Action, Choice, Section } from "./controls";

const DAY_COUNTS = { "3 days": 3, "4 weeks": 28, "2 years": 730 };
const EXPORT_FAILURES = { Works: null, "Write fails": "write", "Share fails": "share" };

export default function HistoryControls({ app }) {
  return (
    <>
      <Section title="Sample history">
        {Object.entries(DAY_COUNTS).map(([label, dayCount]) => (
          <Action key={label} label={label} onPress={() => loadSampleHistory(app, dayCount)} />
        ))}
      </Section>
      <Section title="Export">
        <Choice options={EXPORT_FAILURES} onChange={app.adapters.fileSharing.setFailingOperation} />
      </Section>
    </>
  );
}
