import { DEFAULT_SETTINGS } from "@/repositories/settingsRepository";

export function createDeletionService(dependencies) {
  const { repositories, startup, calendar, exporter, notices, session, settings, sync } =
    dependencies;

  async function removeEarlierUsage() {
    const { today } = calendar.store.getState();
    const dailyUsages = await repositories.dailyUsage.list();
    await repositories.dailyUsage.write(dailyUsages.filter(({ date }) => date === today));
  }

  /**
   * Deletes everything on this phone except the cached entitlement and today's usage. If it
   * rejects, no history has been deleted.
   */
  async function deleteAllData() {
    await session.stop();
    await sync.turnOff();
    await exporter.removeExportedFiles();
    await removeEarlierUsage();

    await repositories.deletion.writeRequest();
    // From here on, a settings update that is in flight writes only defaults.
    await settings.update(DEFAULT_SETTINGS);
    // Start-up carries out the request, exactly as it does after a kill.
    await startup.loadServices();
    if (startup.store.getState().status === "ready") {
      notices.show("deleteAll.done", { tone: "success" });
    }
  }

  return { deleteAllData };
}
