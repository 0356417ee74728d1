/** Of JSON before compression. A page of this size arrives in about 5 s at 200 kbit/s. */
export const PAGE_BYTES = 1024 * 1024;

/** A row with `sizeBytes` stands for a record that has not been read yet. */
const measureRow = (row) => row.sizeBytes ?? Buffer.byteLength(JSON.stringify(row));

/** Returns the first of `rows` that fit in PAGE_BYTES, and always at least one. */
export function takePageRows(rows) {
  let byteCount = 0;
  for (const [index, row] of rows.entries()) {
    byteCount += measureRow(row);
    if (byteCount > PAGE_BYTES && index > 0) {
      return rows.slice(0, index);
    }
  }
  return rows;
}
