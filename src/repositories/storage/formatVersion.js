import { z } from "zod";

export const FORMAT_KEY = "format";

const FORMAT_VERSION = 1;
const formatSchema = z.object({ version: z.int().positive() });

export class NewerFormatError extends Error {}

/** Stamps empty storage with the format version. Rejects if a later release wrote the data. */
export async function checkFormatVersion(recordStore) {
  const [format] = await recordStore.read(FORMAT_KEY, formatSchema);
  if (!format) {
    await recordStore.write(FORMAT_KEY, [{ version: FORMAT_VERSION }]);
  } else if (format.version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Storage format ${format.version} is newer than the supported format ${FORMAT_VERSION}`,
    );
  }
}
