import { Mutex } from "async-mutex";

const QUARANTINE_PREFIX = "quarantine/";

/**
 * Stores a list of records under each key, one JSON record a line, so that damage stays within a
 * record. A line that fails its zod schema is moved to the key's quarantine.
 */
export function createRecordStore(writeQueue, onQuarantine) {
  const mutex = new Mutex();

  function writeRecords(key, records) {
    const lines = records.map((record) => JSON.stringify(record));
    return writeQueue.write(key, lines.length > 0 ? lines.join("\n") : null);
  }

  async function readRecords(key, schema) {
    const { records, unreadableLines } = parseLines(await writeQueue.read(key), schema);
    if (unreadableLines.length > 0) {
      await quarantineLines(key, unreadableLines);
      await writeRecords(key, records);
      onQuarantine(unreadableLines.length);
    }
    return records;
  }

  async function quarantineLines(key, lines) {
    const quarantineKey = QUARANTINE_PREFIX + key;
    const earlierLines = splitLines(await writeQueue.read(quarantineKey));
    await writeQueue.write(quarantineKey, [...new Set([...earlierLines, ...lines])].join("\n"));
  }

  return {
    read: (key, schema) => mutex.runExclusive(() => readRecords(key, schema)),

    /** Replaces the records of `key` without reading them. An empty list removes the key. */
    write: (key, records) => mutex.runExclusive(() => writeRecords(key, records)),

    /** Stores `transform(records)`. Rejects only if the key cannot be read. */
    update: (key, schema, transform) =>
      mutex.runExclusive(async () => writeRecords(key, transform(await readRecords(key, schema)))),

    /** Returns what follows `prefix` in each key that starts with it, in ascending order. */
    async listKeySuffixes(prefix) {
      const keys = await mutex.runExclusive(writeQueue.listKeys);
      return keys
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .sort();
    },

    /** Removes every key except `retainedKeys`, quarantined records included. */
    removeAllExcept: (retainedKeys) =>
      mutex.runExclusive(async () => {
        const keys = await writeQueue.listKeys();
        await writeQueue.removeNow(keys.filter((key) => !retainedKeys.includes(key)));
      }),
  };
}

function splitLines(text) {
  return text ? text.split("\n").filter(Boolean) : [];
}

function parseLines(text, schema) {
  const records = [];
  const unreadableLines = [];
  for (const line of splitLines(text)) {
    try {
      records.push(schema.parse(JSON.parse(line)));
    } catch {
      unreadableLines.push(line);
    }
  }
  return { records, unreadableLines };
}
