import { formatCount } from '../../utils/numberFormat';

/** "5 customers and 1 vehicle". A count of 0 is omitted. */
export function formatRecordCounts(customerCount, vehicleCount) {
  const parts = [
    customerCount > 0 && formatCount(customerCount, 'customer'),
    vehicleCount > 0 && formatCount(vehicleCount, 'vehicle'),
  ];
  return parts.filter(Boolean).join(' and ');
}

/** Joins "First name" and "Last name" as "First + Last name". */
export function formatHeaders(headers) {
  if (headers.length > 2) {
    return `${headers[0]} + ${headers.length - 1} more`;
  }
  return headers.join(' + ').replace(/ (\S+)( \+ .+ \1)$/i, '$2');
}

export function describeProblemRows(problemRows, { isImported }) {
  const leftOutRows = problemRows.filter((row) => row.isLeftOut);
  const keptCount = problemRows.length - leftOutRows.length;
  if (leftOutRows.length === 0) {
    return `${formatCount(keptCount, 'row has', 'rows have')} a value to check.`;
  }
  const pastOutcome = leftOutRows.length === 1 ? 'was left out' : 'were left out';
  const outcome = isImported ? pastOutcome : 'will be left out';
  if (keptCount > 0) {
    return `${formatCount(leftOutRows.length, 'row')} ${outcome}, and ${formatCount(keptCount, 'has', 'have')} a value to check.`;
  }
  const areAllNameless = leftOutRows.every(({ problems }) => problems.some(({ code }) => code === 'no_name'));
  return areAllNameless
    ? `${formatCount(leftOutRows.length, 'row has', 'rows have')} no name and ${outcome}.`
    : `${formatCount(leftOutRows.length, 'row')} ${outcome}.`;
}

export function describeUndo({ customerCount, vehicleCount, keptCustomerCount, keptVehicleCount }) {
  const removedText = formatRecordCounts(customerCount, vehicleCount) || 'nothing';
  const keptText = formatRecordCounts(keptCustomerCount, keptVehicleCount);
  return keptText ? `Removed ${removedText}. Kept ${keptText} in use.` : `Removed ${removedText}`;
}
