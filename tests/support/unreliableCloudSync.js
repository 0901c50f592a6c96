import { SyncError } from "@/domain/sync/syncError";

import { createFakeCloudSync } from "../../dev/fakeCloudSync";

/** While its faults are on, it is slow, loses acknowledgements, and duplicates and reorders batches. */
export function createUnreliableCloudSync(cloud, random) {
  const cloudSync = createFakeCloudSync({ cloud });
  let faultProbability = 0;
  const isFaulty = () => random.getFraction() < faultProbability;

  const loseAcknowledgement = (method) => async (argument, connection) => {
    const result = await method(argument, connection);
    if (isFaulty()) throw new SyncError("offline", "The acknowledgement was lost");
    return result;
  };

  // The cursor lists the delivered ids, so that a batch can arrive long after a later one.
  const deliveredBatches = [];
  async function pull(since, connection) {
    await cloudSync.pull(null, connection);
    const deliveredIds = JSON.parse(since ?? "[]");
    const batches = [...cloud.textsById]
      .filter(([id]) => !deliveredIds.includes(id) && !isFaulty())
      .map(([id, text]) => ({ id, text }));
    const cursor = JSON.stringify([...deliveredIds, ...batches.map(({ id }) => id)]);
    deliveredBatches.push(...batches);
    if (deliveredBatches.length > 0 && isFaulty()) batches.push(random.pickItem(deliveredBatches));
    return { batches: isFaulty() ? batches.reverse() : batches, cursor, hasMore: false };
  }

  return {
    ...cloudSync,
    pull,
    push: loseAcknowledgement(cloudSync.push),
    deleteBatches: loseAcknowledgement(cloudSync.deleteBatches),
    setFaultsEnabled(isEnabled) {
      faultProbability = isEnabled ? 0.3 : 0;
      cloudSync.setDelay(isEnabled ? 100 : 0);
      cloudSync.setErrorCode(null);
    },
  };
}
