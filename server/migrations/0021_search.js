// Rebuilds the search text of customers and vehicles. It is JavaScript because `lower` depends on the database's locale.
// It has its own copy of the rules, so that later changes to `domain` do not change its result.

const BATCH_SIZE = 2000;
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Unicode encodes the digits of every script in consecutive runs from 0 to 9. */
function getDigitValue(digit) {
  const previousCharacter = String.fromCodePoint(digit.codePointAt(0) - 1);
  return /\p{Nd}/u.test(previousCharacter) ? (getDigitValue(previousCharacter) + 1) % 10 : 0;
}

function normalizeNumerals(text) {
  return text.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, getDigitValue);
}

function normalizeValue(value) {
  return normalizeNumerals(String(value).normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f\s\-\u2010-\u2015.,()/+#'’·]/g, '')
    .replace(/[łøđıßæœ]/g, (letter) => BASE_LETTERS[letter]);
}

function buildSearchText(...lines) {
  return lines.map((values) => [...new Set(values.filter(Boolean).map(normalizeValue))].join(' ')).join('\n');
}

const VEHICLES_QUERY = `
  SELECT company_id, id, plate, has_plate, year, make, model, vin, ARRAY(
    SELECT DISTINCT documents.name FROM orders, LATERAL (
      SELECT unnest(ARRAY[snapshot #>> '{customer,name}', approved_by_name]) FROM quotes
      WHERE company_id = orders.company_id AND order_id = orders.id
      UNION ALL
      SELECT snapshot #>> '{customer,name}' FROM receipts WHERE company_id = orders.company_id AND order_id = orders.id
    ) AS documents (name)
    WHERE orders.company_id = vehicles.company_id AND orders.vehicle_id = vehicles.id
  ) AS names
  FROM vehicles`;

/** Stores `buildText(row)` as the search text of each row of `tableName` that `query` returns. */
async function rebuildSearchTexts(db, tableName, query, buildText) {
  await db.query(`DECLARE records CURSOR FOR ${query}`);
  let rows;
  do {
    rows = await db.select(`FETCH ${BATCH_SIZE} FROM records`);
    await db.query(
      `UPDATE ${tableName} SET search_text = texts.search_text
       FROM unnest($1::uuid[], $2::uuid[], $3::text[]) AS texts (company_id, id, search_text)
       WHERE ${tableName}.company_id = texts.company_id AND ${tableName}.id = texts.id`,
      [rows.map((row) => row.company_id), rows.map((row) => row.id), rows.map(buildText)],
    );
  } while (rows.length === BATCH_SIZE);
  await db.query('CLOSE records');
}

export async function up({ db }) {
  await rebuildSearchTexts(db, 'customers', 'SELECT company_id, id, name, phone FROM customers', (customer) =>
    buildSearchText([customer.name], [customer.phone]),
  );
  await rebuildSearchTexts(db, 'vehicles', VEHICLES_QUERY, (vehicle) =>
    buildSearchText(
      [vehicle.has_plate && vehicle.plate, vehicle.year, vehicle.make, vehicle.model, vehicle.vin],
      vehicle.names,
    ),
  );
  await rebuildSearchTexts(
    db,
    'orders',
    `SELECT company_id, id, search_text FROM orders WHERE search_text ~ '[^[:ascii:]]'`,
    (order) => normalizeNumerals(order.search_text),
  );

  // Every write to an order inserts its trigrams again. The pending list batches that, and each search reads the list.
  await db.query(
    'CREATE INDEX ON orders USING gin (company_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64)',
  );
}
