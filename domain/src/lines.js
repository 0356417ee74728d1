import { listChangedFieldNames } from './conflicts.js';
import { INPUT_LIMITS } from './inputLimits.js';
import { omitFields, pickEditableFields } from './records.js';
import { buildSearchText, normalizeSearchValue } from './search.js';
import { calculateLineAmount, compareAmounts } from './totals.js';

export function getUndiscountedPrice(line) {
  return line.listUnitPrice ?? line.unitPrice;
}

/** Release 1.0.0 also set `hasFlatPrice` for several hours at a price other than the labor rate. */
export function isFlatLabor(line) {
  return line.kind === 'labor' && Boolean(line.hasFlatPrice) && compareAmounts(line.qty, 1) === 0;
}

export function isHourlyLabor(line) {
  return line.kind === 'labor' && !isFlatLabor(line);
}

/** Returns the line amount before its discount. */
export function calculateListAmount(line) {
  return calculateLineAmount({ qty: line.qty, unitPrice: getUndiscountedPrice(line) });
}

/** Shop supplies do not count, because the order adds them itself. */
export function exceedsLineLimit(lines) {
  return lines.filter((line) => !line.isShopSupplies).length > INPUT_LIMITS.linesPerOrder;
}

/** Lines are the same work when their kind and description are equal, ignoring case, accents and separators. */
export function buildWorkKey(line) {
  return `${line.kind}:${normalizeSearchValue(line.description)}`;
}

/** Ignores case, accents and separators. */
export function areJobNamesEqual(left, right) {
  return normalizeSearchValue(left) === normalizeSearchValue(right);
}

/** True when the description has each word of the job's name, ignoring plurals: "Rear brake pads" in "Rear brakes". */
export function isJobInDescription({ jobName, description }) {
  const words = jobName.split(/\s+/).map((word) => normalizeSearchValue(word).replace(/s$/, ''));
  return words.every((word) => normalizeSearchValue(description).includes(word));
}

/**
 * For two lines with one work key. Any job can have "Brake pads" or "Labor", so a job's line matches none of another
 * job, and matches a line without a job only if their description names the job.
 */
export function areInDifferentJobs(left, right) {
  if (left.jobName && right.jobName) {
    return !areJobNamesEqual(left.jobName, right.jobName);
  }
  return [left, right].some((line) => line.jobName && !isJobInDescription(line));
}

export function isDiagnosisLine({ description, jobName }) {
  return buildSearchText([description, jobName]).includes('diagnos');
}

/** Returns the values that `line` suggests for the next use of its work. */
export function buildLineSuggestion(line) {
  return {
    ...omitFields(pickEditableFields('line', line), ['jobName', 'listUnitPrice']),
    unitPrice: getUndiscountedPrice(line),
    lineId: line.id,
    usedAt: line.createdAt,
    searchText: buildSearchText([line.description, line.partNumber]),
  };
}

/** Returns the `lines` whose work is not among `existingLines`. */
export function excludeExistingWork(lines, existingLines) {
  const isDuplicate = (left, right) => buildWorkKey(left) === buildWorkKey(right) && !areInDifferentJobs(left, right);
  return lines.filter((line) => !existingLines.some((existingLine) => isDuplicate(line, existingLine)));
}

/** Returns what turns `lines` into `targetLines`, matched by id. `changedLines` and `addedLines` are target lines. */
export function diffLines(lines, targetLines) {
  const linesById = new Map(lines.map((line) => [line.id, line]));
  const targetIds = new Set(targetLines.map((line) => line.id));
  const isChanged = (target) => listChangedFieldNames('line', linesById.get(target.id), target).length > 0;
  return {
    removedLines: lines.filter((line) => !targetIds.has(line.id)),
    changedLines: targetLines.filter((target) => linesById.has(target.id) && isChanged(target)),
    addedLines: targetLines.filter((target) => !linesById.has(target.id)),
  };
}
