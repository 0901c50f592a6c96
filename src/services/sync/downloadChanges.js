import { decodeBatch, getPartitionName } from "@/domain/sync/batch";
import { selectNewerVersions, selectSupersededVersions } from "@/domain/sync/versions";
import { groupBy } from "@/utils/collections";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

/** Merges every batch after the cursor, and returns the new cursor. `run` is a sync run's context. */
export async function downloadChanges(run) {
  const { repositories, cloud, runLocalStep, reportProgress } = run;
  let cursor = await runLocalStep(repositories.syncState.readCursor);
  let recordCount = 0;
  let page;

  do {
    page = await cloud.pull(cursor.since);
    const batches = page.batches.map(({ id, text }) => ({ id, ...decodeBatch(text) }));
    const validBatches = batches.filter(({ status }) => status === "valid");
    const previousRecordCount = recordCount;
    try {
      for (const partitionBatches of groupBy(validBatches, getPartitionName).values()) {
        await yieldToEventLoop();
        await runLocalStep(async () => {
          recordCount += await mergeBatches(run, partitionBatches);
        });
        if (recordCount > 0) reportProgress({ status: "downloading", recordCount });
      }
    } finally {
      if (recordCount > previousRecordCount) repositories.emitHistoryChanged();
    }

    // The cursor moves last, and a merge is safe to repeat, so a kill loses nothing.
    if (page.cursor !== cursor.since) {
      const hasNewerFormat = batches.some(({ status }) => status === "newerFormat");
      cursor = { since: page.cursor, hasNewerFormat: cursor.hasNewerFormat || hasNewerFormat };
      await runLocalStep(() => repositories.syncState.writeCursor(cursor));
    }
  } while (page.hasMore);

  return cursor;
}

/** Merges `batches` of one partition, and returns the number of records that changed. */
async function mergeBatches({ repositories, deviceId }, batches) {
  const [{ kind, month }] = batches;
  const { replica } = repositories[kind];
  const parsedBatches = batches.map(({ id, records }) => ({
    id,
    records: records
      .map((record) => replica.schema.safeParse(record).data)
      .filter((record) => record && replica.isInMonth(record, month)),
  }));

  const newerRecords = selectNewerVersions(
    parsedBatches.flatMap((batch) => batch.records),
    await replica.listRecords(month, deviceId),
  );
  if (newerRecords.length > 0) await replica.upsertRecords(month, newerRecords);

  const cloudVersions = await repositories.syncLedger.addBatches({ kind, month }, parsedBatches);
  // The upload deletes superseded batches.
  if (selectSupersededVersions(cloudVersions).length > 0) {
    await repositories.syncQueue.add(kind, [month]);
  }
  return newerRecords.length;
}
