import { Asset } from "expo-asset";

import { FONT_ASSETS } from "@/styles/fonts";

import { createFakeFileSharing } from "../fakeFileSharing";

/** In place of the share sheet, a CSV is downloaded and a PDF opens the print dialog. */
export function createBrowserFileSharing() {
  const fileSharing = createFakeFileSharing();

  return {
    ...fileSharing,
    readFontBase64,
    async shareFile(fileName) {
      await fileSharing.shareFile(fileName);
      const content = fileSharing.cachedFiles.get(fileName);
      if (fileName.endsWith(".pdf")) printHtml(content);
      else downloadText(fileName, content);
    },
  };
}

async function readFontBase64(fontFamily) {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

function downloadText(fileName, text) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function printHtml(html) {
  const frame = document.createElement("iframe");
  frame.style.cssText = "position: fixed; visibility: hidden";
  frame.srcdoc = html;
  frame.addEventListener("load", () => {
    frame.contentWindow.addEventListener("afterprint", () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}
