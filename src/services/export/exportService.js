import { createStore } from "zustand/vanilla";

import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

import { createCsvExport } from "./csvExport";
import { createPdfExport } from "./pdfExport";

/** The share of the progress bar that reading fills. */
const READING_PROGRESS = 0.8;
const STEP_FAILURES = { reading: "readFailed", writing: "writeFailed", sharing: "shareFailed" };

/**
 * Runs one export at a time. `step` is "idle", "reading", "writing" or "sharing", `progress` is
 * from 0 to 1, and `problem` says why the last export shared nothing.
 */
export function createExportService(dependencies) {
  const { adapters, entitlement } = dependencies;
  const { fileSharing } = adapters;
  const store = createStore(() => ({ step: "idle", progress: 0, problem: null }));
  let isCancelled = false;

  /** Publishes `state` and yields to the UI. Throws if the export has been cancelled. */
  async function reportState(state) {
    store.setState(state);
    await yieldToEventLoop();
    if (isCancelled) throw new Error("The export was cancelled");
  }

  /** Resolves to null once the file is shared, or to `emptyProblem` if there is no content. */
  async function produceFile({ fileName, emptyProblem, readContent, writeFile }) {
    await reportState({ step: "reading", progress: 0, problem: null });
    const content = await readContent((fraction) =>
      reportState({ progress: fraction * READING_PROGRESS }),
    );
    if (content === null) return emptyProblem;

    await reportState({ step: "writing", progress: READING_PROGRESS });
    // The previous file goes only now: on Android, the receiver reads it after the sheet closes.
    await fileSharing.removeFiles();
    await writeFile(content);

    await reportState({ step: "sharing", progress: 1 });
    await fileSharing.shareFile(fileName);
    return null;
  }

  async function runExport(exportJob) {
    if (store.getState().step !== "idle" || !entitlement.store.getState().isPaid) return;
    isCancelled = false;
    const problem = await produceFile(exportJob).catch(() => STEP_FAILURES[store.getState().step]);
    store.setState({ step: "idle", problem: isCancelled ? null : problem });
  }

  return {
    store,
    shareCsv: () => runExport(createCsvExport(dependencies)),
    /** `renderChartPng(summary, isRtl)` returns the chart as a base64 PNG. */
    sharePdf: (range, renderChartPng) =>
      runExport(createPdfExport(dependencies, range, renderChartPng)),
    removeExportedFiles: () => fileSharing.removeFiles(),

    cancelExport() {
      isCancelled = true;
      store.setState({ problem: null });
    },
  };
}
