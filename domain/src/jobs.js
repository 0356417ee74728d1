// A job is the lines of an order that share a `jobName`. A job template is what users call a saved job.

import { INPUT_LIMITS } from './inputLimits.js';
import { buildRepeatedLines, completeLineValues } from './linePricing.js';
import { areJobNamesEqual, excludeExistingWork, getUndiscountedPrice } from './lines.js';
import { pickFields } from './records.js';
import { templateLineSchema } from './schemas/jobTemplateSchemas.js';
import { calculateTotals } from './totals.js';

/** Lists the names in the order of each job's first line. */
export function listJobNames(lines) {
  return [...new Set(lines.map((line) => line.jobName).filter(Boolean))];
}

/** Returns the lines of the job `jobName`, or for null the lines without a job. Shop supplies belong to neither. */
export function listJobLines(lines, jobName) {
  return lines.filter((line) => (line.jobName ?? null) === jobName && !line.isShopSupplies);
}

/**
 * Returns `{ jobName, lines, subtotal }` for each job. The lines without a job, if any, are a last group whose `jobName`
 * is null and whose last line is shop supplies.
 */
export function groupLinesByJob(lines) {
  const jobs = listJobNames(lines).map((jobName) => ({ jobName, lines: listJobLines(lines, jobName) }));
  const looseLines = [...listJobLines(lines, null), ...lines.filter((line) => line.isShopSupplies)];
  return [...jobs, { jobName: null, lines: looseLines }]
    .filter((group) => group.lines.length > 0)
    .map((group) => ({ ...group, subtotal: calculateTotals(group.lines).subtotal }));
}

/** Returns the name of the job of `lines` that `typedName` means, or undefined. */
export function findJobName(lines, typedName) {
  return listJobNames(lines).find((jobName) => areJobNamesEqual(jobName, typedName));
}

function buildUnusedJobName(lines, name) {
  let jobName = name;
  for (let suffix = 2; findJobName(lines, jobName); suffix += 1) {
    const suffixText = ` (${suffix})`;
    jobName = name.slice(0, INPUT_LIMITS.nameLength - suffixText.length) + suffixText;
  }
  return jobName;
}

/** Returns the new lines that `template` adds to an order with `existingLines`, as a job of their own. */
export function buildJobLines(pricing, template, existingLines = []) {
  const jobName = buildUnusedJobName(existingLines, template.name);
  return buildRepeatedLines(pricing, template.lines).map((line) => ({ ...line, jobName }));
}

/** Returns `line` as a job template stores it: without its order, job and discount. */
export function buildTemplateLine(company, line) {
  const values = completeLineValues({ company }, { ...line, unitPrice: getUndiscountedPrice(line) });
  return pickFields(values, Object.keys(templateLineSchema.shape));
}

/**
 * Returns the lines of a new order: those of the order that it repeats, a job for each of `templates`, and the
 * `declinedLines` whose work is not among those already.
 */
export function buildNewOrderLines(pricing, { repeatedLines = [], templates = [], declinedLines = [] }) {
  const lines = buildRepeatedLines(pricing, repeatedLines);
  for (const template of templates) {
    lines.push(...buildJobLines(pricing, template, lines));
  }
  return [...lines, ...buildRepeatedLines(pricing, excludeExistingWork(declinedLines, lines))];
}
