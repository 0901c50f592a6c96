// A version is any object with `id` and `updatedAt`. One that can be edited also has `deviceId`.

/** Last write wins, and the greater device id wins a tie. */
function isNewer(version, other) {
  if (!other) return true;
  const differenceMs = Date.parse(version.updatedAt) - Date.parse(other.updatedAt);
  return differenceMs === 0 ? (version.deviceId ?? "") > (other.deviceId ?? "") : differenceMs > 0;
}

function getNewestById(versions) {
  const newestById = new Map();
  for (const version of versions) {
    if (isNewer(version, newestById.get(version.id))) newestById.set(version.id, version);
  }
  return newestById;
}

/** Returns the newest of `candidates` for each id, where it is newer than all `knownVersions`. */
export function selectNewerVersions(candidates, knownVersions) {
  const knownById = getNewestById(knownVersions);
  return [...getNewestById(candidates).values()].filter((candidate) =>
    isNewer(candidate, knownById.get(candidate.id)),
  );
}

/** Returns each of `versions` for which the list also has a newer one. */
export function selectSupersededVersions(versions) {
  const newestById = getNewestById(versions);
  return versions.filter((version) => isNewer(newestById.get(version.id), version));
}

/** Returns `now`, unless a slow clock would make the edit lose against `replacedVersion`. */
export function getNextUpdatedAt(now, replacedVersion) {
  const earliestMs = Date.parse(replacedVersion.updatedAt) + 1;
  return new Date(Math.max(Date.parse(now), earliestMs)).toISOString();
}
