import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createFileSharing } from "./fileSharing";

// expo-file-system runs on the in-memory native mock that the package ships.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PAGE = { widthPt: 595, heightPt: 842, marginPt: 40 };
const fileSharing = createFileSharing();

afterEach(fileSharing.removeFiles);

function createCacheFile(path, content) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, content: file.textSync(), mimeType };
}

async function printPdf() {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile("Print/random.pdf", "%PDF").uri });
  await fileSharing.printPdf("summary.pdf", "<p>Summary</p>", PAGE);
}

test("shares written text as a CSV file", async () => {
  await fileSharing.writeText("history.csv", "a,b");

  await fileSharing.shareFile("history.csv");

  expect(getSharedFile()).toEqual({ name: "history.csv", content: "a,b", mimeType: "text/csv" });
});

test("shares a printed PDF under the given name", async () => {
  await printPdf();

  await fileSharing.shareFile("summary.pdf");

  expect(getSharedFile()).toEqual({
    name: "summary.pdf",
    content: "%PDF",
    mimeType: "application/pdf",
  });
});

test("passes the page size and margins to expo-print", async () => {
  await printPdf();

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>Summary</p>",
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

test("removes exported files and the leftovers of expo-print", async () => {
  await fileSharing.writeText("history.csv", "a,b");
  const leftoverFile = createCacheFile("Print/leftover.pdf", "%PDF");

  await fileSharing.removeFiles();

  expect(new Directory(Paths.cache, "exports").exists).toBe(false);
  expect(leftoverFile.exists).toBe(false);
});

test("leaves the rest of the cache alone", async () => {
  const otherFile = createCacheFile("other.bin", "other");

  await fileSharing.removeFiles();

  expect(otherFile.exists).toBe(true);
});

test("reads a bundled font as base64", async () => {
  const localUri = createCacheFile("ExponentAsset-1.ttf", "font").uri;
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  expect(await fileSharing.readFontBase64("Jakarta500")).toBe("Zm9udA==");
});
