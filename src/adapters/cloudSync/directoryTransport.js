import { Directory, File } from "expo-file-system";

import { MAX_BATCH_LENGTH } from "@/domain/sync/batch";
import { SyncError } from "@/domain/sync/syncError";

import { createSyncFile, deleteSyncFile, listSyncFiles, readSyncFile } from "./syncFiles";

const PHONE_STORAGE_PATTERN =
  /^content:\/\/com\.android\.(externalstorage|providers\.downloads)\.documents\//;
const FILES_PER_PAGE = 100;

/**
 * Stores each batch as one file in a directory that the user picks. A batch's id is its URI. Files
 * can appear in any order, so the cursor lists a fingerprint of each one that has been read.
 */
export function createDirectoryTransport() {
  // Kept between the pages of a download, so that the directory is listed once.
  let pendingScan = null;

  return {
    provider: "directory",

    async connect() {
      const directory = await pickDirectory();
      if (!directory) return null;
      const marker = await createSyncFile(directory.uri, "marker", "{}");
      return {
        directoryUri: directory.uri,
        marker,
        isLocalOnly: PHONE_STORAGE_PATTERN.test(directory.uri),
      };
    },

    async pull(since, connection) {
      const scan = pendingScan?.cursor === since ? pendingScan : await startScan(since, connection);
      pendingScan = null;
      const batches = [];
      for (const file of scan.unreadFiles.splice(0, FILES_PER_PAGE)) {
        const text = await readSyncFile(file.uri);
        if (text === null) continue;
        batches.push({ id: file.uri, text });
        scan.fingerprints.push(getFingerprint(file));
      }
      const cursor = scan.fingerprints.join(" ");
      const hasMore = scan.unreadFiles.length > 0;
      if (hasMore) pendingScan = { ...scan, cursor };
      return { batches, cursor, hasMore };
    },

    async push(texts, connection) {
      if (!new File(connection.marker.uri).exists) await listFilesOfExistingCopy(connection);
      const uris = [];
      for (const text of texts) {
        uris.push((await createSyncFile(connection.directoryUri, "batch", text)).uri);
      }
      return uris;
    },

    async deleteBatches(uris, connection) {
      // Without access, every file would look as if it had already been deleted.
      checkDirectory(connection);
      for (const uri of uris) await deleteSyncFile(uri);
    },

    async deleteCloudCopy(connection) {
      const files = await listFiles(connection);
      // Markers go first, so that other phones stop uploading.
      for (const type of ["marker", "batch"]) {
        for (const file of files) if (file.type === type) await deleteSyncFile(file.uri);
      }
    },
  };
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === "ERR_PICKER_CANCELLED") return null;
    throw error;
  }
}

function checkDirectory({ directoryUri }) {
  if (!new Directory(directoryUri).exists) {
    throw new SyncError("directoryUnavailable", `"${directoryUri}" is not an accessible directory`);
  }
}

function hasMarker(files, { marker }) {
  return files.some(({ randomId }) => randomId === marker.randomId);
}

/** A listing can be falsely empty, so one without the marker is checked against the file itself. */
async function listFiles(connection) {
  const files = await listSyncFiles(connection.directoryUri);
  if (!hasMarker(files, connection)) {
    checkDirectory(connection);
    if (new File(connection.marker.uri).exists) {
      throw new SyncError("failed", `The listing of "${connection.directoryUri}" is incomplete`);
    }
  }
  return files;
}

async function listFilesOfExistingCopy(connection) {
  const files = await listFiles(connection);
  if (!hasMarker(files, connection)) {
    throw new SyncError("copyMissing", `The marker "${connection.marker.uri}" was deleted`);
  }
  return files;
}

/** Includes the size, so that a file that was read while it was being written is read again. */
function getFingerprint({ randomId, size }) {
  return (parseInt(randomId, 16) + size).toString(36);
}

async function startScan(since, connection) {
  const readFingerprints = new Set(since?.split(" "));
  const isRead = (file) => readFingerprints.has(getFingerprint(file));
  const files = (await listFilesOfExistingCopy(connection)).filter(
    ({ type, size }) => type === "batch" && size <= MAX_BATCH_LENGTH,
  );
  return {
    fingerprints: files.filter(isRead).map(getFingerprint),
    unreadFiles: files.filter((file) => !isRead(file)),
  };
}
