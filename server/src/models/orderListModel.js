import { removePluralEnding } from '@hoistbook/domain';

import { CUSTOMER_SUMMARY_JSON } from './customerModel.js';
import { ordersTable } from './orderQuery.js';
import { buildContainsPattern, getSearchColumn } from './searchSql.js';
import { VEHICLE_SUMMARY_JSON } from './vehicleModel.js';

const STATE_CONDITIONS = { open: 'closed_at IS NULL', closed: 'closed_at IS NOT NULL' };
// A trigram index cannot find a shorter term.
const MIN_INDEXED_TERM_LENGTH = 3;
// A term with more orders is so common that reading the newest orders fills a page sooner.
const MAX_CANDIDATE_COUNT = 500;

/** Resolves to the ids of the orders that can match the first rare one of `terms`, or to null when none is rare. */
async function findCandidateIds(db, { companyId, terms }) {
  for (const term of terms.filter(({ length }) => length >= MIN_INDEXED_TERM_LENGTH)) {
    const rows = await db.queryRows(
      `SELECT id FROM orders WHERE company_id = $1 AND search_text LIKE $3
       UNION ALL
       SELECT id FROM orders
       WHERE vehicle_id = ANY (ARRAY(SELECT id FROM vehicles WHERE company_id = $1 AND search_text LIKE $2))
         OR customer_id = ANY (ARRAY(SELECT id FROM customers WHERE company_id = $1 AND search_text LIKE $2))
       LIMIT ${MAX_CANDIDATE_COUNT + 1}`,
      [companyId, buildContainsPattern(term), buildContainsPattern(removePluralEnding(term))],
    );
    if (rows.length <= MAX_CANDIDATE_COUNT) {
      return rows.map(({ id }) => id);
    }
  }
  return null;
}

/** The subqueries do not refer to the order, so each runs once and is then a hash lookup. */
function buildTermCondition(term, includesPrivateText, addParameter) {
  const getColumn = (tableName) => getSearchColumn(tableName, includesPrivateText);
  const pattern = addParameter(buildContainsPattern(term));
  return `(
    ${getColumn('orders')} LIKE ${addParameter(buildContainsPattern(removePluralEnding(term)))}
    OR vehicle_id IN (SELECT id FROM vehicles WHERE company_id = $1 AND ${getColumn('vehicles')} LIKE ${pattern})
    OR customer_id IN (SELECT id FROM customers WHERE company_id = $1 AND ${getColumn('customers')} LIKE ${pattern})
  )`;
}

/** Takes a result of `parseRecordNumber`, whose `listName` is also the name of a table. */
function buildNumberCondition({ listName, number }, addParameter) {
  return listName
    ? `id = (SELECT order_id FROM ${listName} WHERE company_id = $1 AND number = ${addParameter(number)})`
    : `number = ${addParameter(number)}`;
}

function querySummaries(db, clauses, values) {
  return db.queryRows(
    `SELECT ${ordersTable.selectList},
       (SELECT ${CUSTOMER_SUMMARY_JSON} FROM customers WHERE company_id = $1 AND id = orders.customer_id) AS customer,
       (SELECT ${VEHICLE_SUMMARY_JSON} FROM vehicles WHERE company_id = $1 AND id = orders.vehicle_id) AS vehicle
     FROM orders ${clauses}`,
    values,
  );
}

function querySizes(db, clauses, values) {
  return db.queryRows(
    `SELECT id, number, closed_at AS "closedAt", size_bytes AS "sizeBytes" FROM orders ${clauses}`,
    values,
  );
}

/**
 * Lists orders, newest first: closed ones by closing time, others by number. `cursor` is the `[number, closedAt]` of
 * the previous page's last row. With `assigneeId`, open orders are limited to those assigned to that user. Each of
 * `terms` must match the order, its vehicle or its customer. The `view` "summary" leaves out the children. Any
 * other gives only the id, sort key and size, so that a page can end before its orders are read.
 */
export async function listOrders(db, filters) {
  const { companyId, state, status, closedBefore, vehicleId, customerId, assigneeId, cursor } = filters;
  const { recordNumber, terms = [], includesPrivateText } = filters;
  const candidateIds = await findCandidateIds(db, { companyId, terms });
  if (candidateIds?.length === 0) {
    return [];
  }
  const values = [];
  const addParameter = (value) => `$${values.push(value)}`;

  // Each combination of filters is its own prepared statement, so that each gets a plan with the right index.
  const conditions = [
    `company_id = ${addParameter(companyId)}`,
    STATE_CONDITIONS[state],
    status && `status = ${addParameter(status)}`,
    closedBefore && `closed_at < ${addParameter(closedBefore)}`,
    vehicleId && `vehicle_id = ${addParameter(vehicleId)}`,
    customerId && `customer_id = ${addParameter(customerId)}`,
    assigneeId && `(closed_at IS NOT NULL OR assigned_to = ${addParameter(assigneeId)})`,
    cursor && state === 'closed' && `(closed_at, number) < (${addParameter(cursor[1])}, ${addParameter(cursor[0])})`,
    cursor && state !== 'closed' && `number < ${addParameter(cursor[0])}`,
    recordNumber && buildNumberCondition(recordNumber, addParameter),
    candidateIds && `id = ANY (${addParameter(candidateIds)})`,
    ...terms.map((term) => buildTermCondition(term, includesPrivateText, addParameter)),
  ];
  const clauses = `WHERE ${conditions.filter(Boolean).join(' AND ')}
    ORDER BY ${state === 'closed' ? 'closed_at DESC, number DESC' : 'number DESC'}
    LIMIT ${addParameter(filters.rowCount)}`;
  return filters.view === 'summary' ? querySummaries(db, clauses, values) : querySizes(db, clauses, values);
}
