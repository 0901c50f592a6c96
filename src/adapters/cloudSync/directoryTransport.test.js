import { requireNativeModule } from "expo";
import { Directory, File } from "expo-file-system";

import { createDirectoryTransport } from "./directoryTransport";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => ({ Directory: jest.fn(), File: jest.fn() }));

const DIRECTORY_URI = "content://cloud.documents/tree/root/";

/** A document provider whose URIs say nothing about a file's name. */
function installProviderMock() {
  const provider = { documents: new Map(), isAccessible: true, writeError: null, readError: null };
  const { documents } = provider;
  let documentCount = 0;

  provider.addDocument = (name, text) => {
    documentCount += 1;
    const uri = `${DIRECTORY_URI}document/${documentCount}`;
    documents.set(uri, { name, text });
    return uri;
  };
  provider.listDocuments = jest.fn(async () =>
    [...documents].map(([uri, { name, text }]) => ({ uri, name, size: text.length })),
  );
  requireNativeModule.mockReturnValue(provider);

  File.mockImplementation((uri) => ({
    uri,
    exists: provider.isAccessible && documents.has(uri),
    delete: () => documents.delete(uri),
    async text() {
      if (provider.readError) throw provider.readError;
      if (!documents.has(uri)) throw new Error("java.io.FileNotFoundException");
      return documents.get(uri).text;
    },
    write(text) {
      if (provider.writeError) throw provider.writeError;
      documents.get(uri).text = text;
    },
  }));
  Directory.mockImplementation(() => ({
    exists: provider.isAccessible,
    createFile: (name) => new File(provider.addDocument(name, "")),
  }));
  Directory.pickDirectoryAsync = jest.fn(async () => ({ uri: DIRECTORY_URI }));
  return provider;
}

let provider;
let transport;
let connection;
beforeEach(async () => {
  jest.useRealTimers();
  provider = installProviderMock();
  transport = createDirectoryTransport();
  connection = await transport.connect();
});

async function pullTexts(since = null) {
  return (await transport.pull(since, connection)).batches.map(({ text }) => text);
}

function addBatchFiles(fileCount) {
  for (let index = 0; index < fileCount; index += 1) {
    provider.addDocument(`aplomb-batch-1-${(2 ** 47 + index).toString(16)}.json`, "batch");
  }
}

test("connects to nothing when the picker is cancelled", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });

  expect(await transport.connect()).toBeNull();
});

test.each([
  ["content://com.android.externalstorage.documents/tree/primary%3AAplomb/", true],
  [DIRECTORY_URI, false],
])("marks %s as local only: %s", async (uri, isLocalOnly) => {
  Directory.pickDirectoryAsync.mockResolvedValue({ uri });

  expect(await transport.connect()).toMatchObject({ isLocalOnly });
});

test("pulls an older file that appears after the cursor", async () => {
  await transport.push(["newer"], connection);
  const { cursor } = await transport.pull(null, connection);

  provider.addDocument("aplomb-batch-1-00000000000a.json", "older");

  expect(await pullTexts(cursor)).toEqual(["older"]);
});

test("pulls a file again once it is completely written", async () => {
  const uri = provider.addDocument("aplomb-batch-1-00000000000a.json", "comp");
  const { cursor } = await transport.pull(null, connection);

  provider.documents.get(uri).text = "complete";

  expect(await pullTexts(cursor)).toEqual(["complete"]);
});

test("lists the directory once for all pages of a download", async () => {
  addBatchFiles(150);

  const { cursor } = await transport.pull(null, connection);

  expect(await pullTexts(cursor)).toHaveLength(50);
  expect(provider.listDocuments).toHaveBeenCalledTimes(1);
});

test("uses at most 11 characters of cursor for a file", async () => {
  addBatchFiles(100);

  expect((await transport.pull(null, connection)).cursor).toHaveLength(1099);
});

test("does not read an oversized file", async () => {
  provider.addDocument("aplomb-batch-1-00000000000a.json", "x".repeat(500_001));

  expect(await pullTexts()).toEqual([]);
});

test("skips a file that was deleted after the listing", async () => {
  const [uri] = await transport.push(["deleted", "kept"], connection);
  provider.listDocuments.mockResolvedValueOnce(await provider.listDocuments());
  provider.documents.delete(uri);

  expect(await pullTexts()).toEqual(["kept"]);
});

test("rejects when a file exists but cannot be read", async () => {
  await transport.push(["batch"], connection);
  provider.readError = new Error("The provider is offline");

  await expect(pullTexts()).rejects.toThrow("The provider is offline");
});

test("does not take a falsely empty listing for a deleted copy", async () => {
  provider.listDocuments.mockResolvedValueOnce([]);

  await expect(pullTexts()).rejects.toMatchObject({ code: "failed" });
});

test("does not report the copy as deleted after a falsely empty listing", async () => {
  provider.listDocuments.mockResolvedValueOnce([]);

  await expect(transport.deleteCloudCopy(connection)).rejects.toMatchObject({ code: "failed" });
});

test("reports a directory whose permission was revoked", async () => {
  provider.listDocuments.mockRejectedValue(new Error("java.lang.SecurityException"));

  await expect(pullTexts()).rejects.toMatchObject({ code: "directoryUnavailable" });
});

test("does not report a batch as deleted while the directory is inaccessible", async () => {
  const uris = await transport.push(["batch"], connection);
  provider.isAccessible = false;

  await expect(transport.deleteBatches(uris, connection)).rejects.toMatchObject({
    code: "directoryUnavailable",
  });
});

test("reports full storage and leaves no partial file", async () => {
  provider.writeError = new Error("write failed: ENOSPC (No space left on device)");

  await expect(transport.push(["batch"], connection)).rejects.toMatchObject({
    code: "storageFull",
  });
  expect(await pullTexts()).toEqual([]);
});

test("deletes batches, even if one is already gone", async () => {
  const [uri] = await transport.push(["deleted", "kept"], connection);

  await transport.deleteBatches([uri, uri], connection);

  expect(await pullTexts()).toEqual(["kept"]);
});

test("deletes only its own files with the copy", async () => {
  provider.addDocument("aplomb-export.csv", "id");
  await transport.push(["batch"], connection);

  await transport.deleteCloudCopy(connection);

  expect([...provider.documents.values()]).toEqual([{ name: "aplomb-export.csv", text: "id" }]);
});

test("refuses to push once another phone has deleted the copy", async () => {
  await transport.deleteCloudCopy(await transport.connect());

  await expect(transport.push(["batch"], connection)).rejects.toMatchObject({
    code: "copyMissing",
  });
});
