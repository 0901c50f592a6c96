import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { FONT_ASSETS } from "@/styles/fonts";

const MIME_TYPES = { ".csv": "text/csv", ".pdf": "application/pdf" };

/** Writes exported files into one cache directory and hands them to the system's share sheet. */
export function createFileSharing() {
  const exportDirectory = new Directory(Paths.cache, "exports");
  // expo-print writes here first, so a kill before the move leaves a PDF behind.
  const printDirectory = new Directory(Paths.cache, "Print");

  function prepareFile(fileName) {
    exportDirectory.create({ idempotent: true });
    return new File(exportDirectory, fileName);
  }

  return {
    async writeText(fileName, text) {
      prepareFile(fileName).write(text);
    },

    /** `margins` apply on iOS only; Android takes them from the `@page` rule of `html`. */
    async printPdf(fileName, html, { widthPt, heightPt, marginPt }) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android's WebView would otherwise scale the text by the system's font size.
        textZoom: 100,
      });
      await new File(uri).move(prepareFile(fileName));
    },

    async shareFile(fileName) {
      const file = new File(exportDirectory, fileName);
      await shareAsync(file.uri, { mimeType: MIME_TYPES[file.extension] });
    },

    async readFontBase64(fontFamily) {
      const { localUri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
      return new File(localUri).base64();
    },

    async removeFiles() {
      for (const directory of [exportDirectory, printDirectory]) {
        if (directory.exists) directory.delete();
      }
    },
  };
}
