export function createExportService({ adapters }) {
  return { removeExportedFiles: adapters.fileSharing.removeFiles };
}
