// A suggestion stores only its use count. Its values are read from its newest line, so a removed line leaves no trace.

import { buildLineSuggestion } from '@hoistbook/domain';

import { getSuggestionId, LINE_JSON } from './lineModel.js';

/** Counts a use for each of `addedLines`, and takes one back for each of `removedLines`. An edited line is in both. */
export async function countLineUses(db, { companyId, addedLines = [], removedLines = [], syncVersion }) {
  const suggestionIds = [...addedLines, ...removedLines].map(getSuggestionId);
  const increments = [...addedLines.map(() => 1), ...removedLines.map(() => -1)];
  await db.execute(
    `INSERT INTO line_suggestions (company_id, id, use_count, sync_version)
     SELECT $1, id, sum(increment), $4 FROM unnest($2::uuid[], $3::integer[]) AS uses (id, increment)
     WHERE id IS NOT NULL GROUP BY id
     ON CONFLICT (company_id, id) DO UPDATE
     SET use_count = GREATEST(line_suggestions.use_count + excluded.use_count, 0), sync_version = $4`,
    [companyId, suggestionIds, increments, syncVersion],
  );
}

function buildSuggestion({ id, useCount, syncVersion, line, tax }) {
  return line
    ? { ...buildLineSuggestion({ ...line, ...tax }), id, useCount, syncVersion }
    : { id, useCount: 0, syncVersion };
}

/** A tax-exempt customer's line does not show the usual tax of its work, so the tax can come from an earlier line. */
export async function listChangedSuggestions(db, { companyId, afterVersion, throughVersion }) {
  const rows = await db.queryRows(
    `SELECT id, use_count AS "useCount", sync_version AS "syncVersion",
       (
         SELECT ${LINE_JSON} FROM order_lines WHERE company_id = $1 AND suggestion_id = line_suggestions.id
         ORDER BY created_at DESC, position DESC LIMIT 1
       ) AS line,
       (
         SELECT json_build_object('taxRate', tax_rate::text, 'hasOwnTaxRate', has_own_tax_rate) FROM order_lines
         WHERE company_id = $1 AND suggestion_id = line_suggestions.id AND (has_own_tax_rate OR tax_rate > 0 OR NOT (
           SELECT is_tax_exempt FROM orders JOIN customers ON customers.company_id = $1 AND customers.id = customer_id
           WHERE orders.company_id = $1 AND orders.id = order_id
         ))
         ORDER BY created_at DESC, position DESC LIMIT 1
       ) AS tax
     FROM line_suggestions WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, afterVersion, throughVersion],
  );
  return rows.map(buildSuggestion);
}
