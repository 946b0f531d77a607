// @ts-check
// JavaScript, because a worker thread loads its entry point without the TypeScript loader.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

/** @type {{ content: Uint8Array, maxInflatedBytes: number }} */
const { content, maxInflatedBytes } = workerData;

class InflationLimitError extends Error {}

/** Returns a function that adds to a running total, and throws above `maxInflatedBytes`. */
function createSizeCounter() {
  let totalSize = 0;
  return (/** @type {number} */ size) => {
    totalSize += size;
    if (totalSize > maxInflatedBytes) throw new InflationLimitError();
  };
}

// The heap limit excludes buffers, and read-excel-file inflates without a bound. unzipSync never
// writes past an entry's declared size, so the reader gets an uncompressed copy of checked size.
function inflateArchive() {
  const countSize = createSizeCounter();
  const entries = unzipSync(content, {
    filter: ({ name, size, originalSize }) => {
      const isXml = /\.(xml|rels)$/i.test(name);
      if (isXml) countSize(Math.max(size, originalSize));
      return isXml;
    },
  });
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

/** @param {unknown} value */
function formatCell(value) {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

async function readSheets() {
  // Cells can share one stored string, which postMessage would copy once for each cell.
  const countSize = createSizeCounter();
  const sheets = await readXlsxFile(inflateArchive());
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map(formatCell);
      for (const cell of cells) countSize(cell.length);
      return cells.some((cell) => cell.trim()) ? [{ rowNumber: index + 1, cells }] : [];
    }),
  }));
}

try {
  parentPort?.postMessage(await readSheets());
} catch (error) {
  parentPort?.postMessage(error instanceof InflationLimitError ? 'too_large' : 'unreadable');
}
