import { memoizeByKey } from '@hoistbook/domain';

// How a column of each type is read inside a JSON object. Other types are read as they are.
const JSON_READERS = {
  decimal: (column) => `${column}::text`,
  timestamp: (column) => `format_timestamp(${column})`,
};

const getColumnName = memoizeByKey((fieldName) => fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

/**
 * Builds the column lists of a table from one declaration. `fields` maps each field of the API's record to its type, and
 * `hiddenFields` those that are written but not returned. A field's column has its name in snake case.
 * `computedFields` maps each field that has no such column to its SQL expression.
 */
export function defineTable(tableName, { fields, hiddenFields, computedFields = {}, keyNames = ['companyId', 'id'] }) {
  const types = { ...fields, ...hiddenFields };
  const writableNames = Object.keys(types).filter((fieldName) => !keyNames.includes(fieldName));
  const readableNames = Object.keys({ ...fields, ...computedFields });
  const getColumn = (fieldName) => computedFields[fieldName] ?? `${tableName}.${getColumnName(fieldName)}`;
  const getJsonValue = (fieldName) => JSON_READERS[types[fieldName]]?.(getColumn(fieldName)) ?? getColumn(fieldName);
  const buildJsonObject = (fieldNames) =>
    `json_build_object(${fieldNames.map((name) => `'${name}', ${getJsonValue(name)}`)})`;
  const jsonObject = buildJsonObject(readableNames);

  /** Returns the key columns, and then the columns of the declared fields that `row` has, with their values. */
  function listColumns(row) {
    const fieldNames = [...keyNames, ...writableNames.filter((fieldName) => row[fieldName] !== undefined)];
    const getValue = (name) => (types[name] === 'json' && row[name] !== null ? JSON.stringify(row[name]) : row[name]);
    return { columns: fieldNames.map(getColumnName), values: fieldNames.map(getValue) };
  }

  function buildInsert(row) {
    const { columns, values } = listColumns(row);
    const parameters = columns.map((column, index) => `$${index + 1}`);
    return { text: `INSERT INTO ${tableName} (${columns}) VALUES (${parameters})`, values };
  }

  function buildUpdate(row) {
    const { columns, values } = listColumns(row);
    const equations = columns.map((column, index) => `${column} = $${index + 1}`);
    const keyCondition = equations.slice(0, keyNames.length).join(' AND ');
    return { text: `UPDATE ${tableName} SET ${equations.slice(keyNames.length)} WHERE ${keyCondition}`, values };
  }

  async function writeRow(db, { text, values }) {
    await db.execute(text, values);
  }

  async function writeRecord(db, { text, values }) {
    const { record } = await db.queryRow(`${text} RETURNING ${jsonObject} AS record`, values);
    return record;
  }

  return {
    selectList: readableNames.map((fieldName) => `${getColumn(fieldName)} AS "${fieldName}"`).join(', '),
    /** For a record with many fields, pg reads this one column faster than `selectList`. */
    jsonObject,
    buildJsonObject,

    insertRow: (db, row) => writeRow(db, buildInsert(row)),
    /** Leaves the fields that `row` lacks unchanged. */
    updateRow: (db, row) => writeRow(db, buildUpdate(row)),

    // These two also resolve to the record as it was stored.
    insertRecord: (db, row) => writeRecord(db, buildInsert(row)),
    updateRecord: (db, row) => writeRecord(db, buildUpdate(row)),
  };
}
