import { requireNativeModule } from "expo";
import { randomUUID } from "expo-crypto";
import { Directory, File } from "expo-file-system";

import { SyncError } from "@/domain/sync/syncError";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

const FILE_NAME_PATTERN = /^aplomb-(batch|marker)-\d+-([0-9a-f]{12})/;

/**
 * Returns the app's own files in the directory, as `{ uri, size, type, randomId }`, in order of
 * creation. `type` is "batch" or "marker".
 */
export async function listSyncFiles(directoryUri) {
  const documents = await requireNativeModule("DocumentTree")
    .listDocuments(directoryUri)
    .catch((cause) => {
      throw new SyncError("directoryUnavailable", `Cannot list "${directoryUri}"`, { cause });
    });
  return documents
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .flatMap(({ uri, name, size }) => {
      const [, type, randomId] = FILE_NAME_PATTERN.exec(name) ?? [];
      return type ? [{ uri, size, type, randomId }] : [];
    });
}

/** Always creates a file, since overwriting can leave old bytes. Returns `{ uri, randomId }`. */
export async function createSyncFile(directoryUri, type, text) {
  // expo-file-system creates, writes and deletes synchronously.
  await yieldToEventLoop();
  const randomId = randomUUID().slice(-12);
  const name = `aplomb-${type}-${Date.now()}-${randomId}.json`;
  let file;
  try {
    file = new Directory(directoryUri).createFile(name, "application/json");
    file.write(text);
    return { uri: file.uri, randomId };
  } catch (cause) {
    file?.delete();
    const code = cause.message.includes("ENOSPC") ? "storageFull" : "directoryUnavailable";
    throw new SyncError(code, `Cannot write "${name}"`, { cause });
  }
}

/** Returns the text of the file, or null if another phone has deleted it since the listing. */
export async function readSyncFile(uri) {
  const file = new File(uri);
  try {
    return await file.text();
  } catch (error) {
    if (file.exists) throw error;
    return null;
  }
}

export async function deleteSyncFile(uri) {
  await yieldToEventLoop();
  const file = new File(uri);
  if (file.exists) file.delete();
}
