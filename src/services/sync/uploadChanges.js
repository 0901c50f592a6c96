import { encodeBatches, SYNCED_KINDS } from "@/domain/sync/batch";
import { selectNewerVersions, selectSupersededVersions } from "@/domain/sync/versions";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

/** Brings the cloud copy of each queued partition up to date. `run` is a sync run's context. */
export async function uploadChanges(run) {
  const { repositories, runLocalStep, reportProgress } = run;
  const partitions = repositories.syncQueue.list();
  const spansSeveralMonths = partitions.length > SYNCED_KINDS.length;

  for (const [index, partition] of partitions.entries()) {
    if (spansSeveralMonths) {
      reportProgress({ status: "uploading", progress: index / partitions.length });
    }
    await yieldToEventLoop();
    const cloudVersions = await pushNewerRecords(run, partition);
    await deleteSupersededBatches(run, partition, cloudVersions);
    await runLocalStep(() => repositories.syncQueue.remove(partition));
  }
}

/** Returns the versions of `partition` that the cloud holds afterwards. */
async function pushNewerRecords({ repositories, cloud, deviceId, runLocalStep }, partition) {
  const { syncLedger } = repositories;
  const records = await runLocalStep(async () =>
    selectNewerVersions(
      await repositories[partition.kind].replica.listRecords(partition.month, deviceId),
      await syncLedger.list(partition),
    ),
  );

  const batches = encodeBatches(partition, records);
  const batchIds = batches.length > 0 ? await cloud.push(batches.map(({ text }) => text)) : [];
  const pushedBatches = batches.map((batch, index) => ({ ...batch, id: batchIds[index] }));
  return runLocalStep(() => syncLedger.addBatches(partition, pushedBatches));
}

/** A batch is deleted only once the cloud holds a newer version, so the newest always remains. */
async function deleteSupersededBatches(
  { repositories, cloud, runLocalStep },
  partition,
  cloudVersions,
) {
  const batchIds = selectSupersededVersions(cloudVersions).flatMap(({ batchId }) => batchId ?? []);
  if (batchIds.length === 0) return;
  await cloud.deleteBatches(batchIds);
  await runLocalStep(() => repositories.syncLedger.removeBatches(partition, batchIds));
}
