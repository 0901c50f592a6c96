import { getLocalDate, getMonth } from "@/domain/localDate";
import { encodeBatches } from "@/domain/sync/batch";

import { Action, Choice, Section, Toggle } from "./controls";

const SLOW_DELAY_MS = 400;

const ERROR_CODES = {
  Online: null,
  "Airplane mode": "offline",
  "Signed out": "notSignedIn",
  "Cloud full": "storageFull",
  "Folder lost": "directoryUnavailable",
  "Other account": "accountChanged",
};

export default function SyncControls({ app }) {
  const { adapters, services } = app;
  const { cloudSync, system } = adapters;

  function setErrorCode(code) {
    cloudSync.setErrorCode(code);
    services.sync.syncNow();
  }

  function addRemoteEntry() {
    const at = new Date().toISOString();
    const localDate = getLocalDate(at);
    const entry = {
      id: system.createId(),
      at,
      localDate,
      area: "shoulders",
      intensity: 3,
      note: "Added on another phone.",
      updatedAt: at,
      deviceId: "other-phone",
    };
    const [{ text }] = encodeBatches({ kind: "painEntries", month: getMonth(localDate) }, [entry]);
    cloudSync.addBatch(text);
    services.sync.syncNow();
  }

  function deleteCopyRemotely() {
    cloudSync.clearCloud();
    services.sync.syncNow();
  }

  return (
    <Section title="Cloud (a reload empties it)">
      <Choice options={ERROR_CODES} onChange={setErrorCode} />
      <Toggle
        label="Slow cloud"
        onChange={(isOn) => cloudSync.setDelay(isOn ? SLOW_DELAY_MS : 0)}
      />
      <Action label="Other phone adds an entry" onPress={addRemoteEntry} />
      <Action label="Other phone deletes the copy" onPress={deleteCopyRemotely} />
    </Section>
  );
}
