import { listChangedFieldNames, listUnseenChildren, pickFields } from '@hoistbook/domain';

import { OPERATIONS } from '../../store/operations';
import { selectEditedRecord } from '../../store/outboxSelectors';
import { selectTables } from '../../store/recordSelectors';
import { selectCompany, selectCompanyId } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText, formatPlate, formatVehicleName, joinDetails } from '../../utils/textFormat';
import { ENTRY_FIELDS } from './entryFields';

const EMPTY_TEXT = 'None';

const NEW_CHILD_DISPLAY = {
  line: ({ description }) => ({ label: 'Line', text: description }),
  note: ({ text }) => ({ label: 'Note', text }),
  media: ({ kind, createdAt }) => ({ label: capitalizeText(kind), text: `Added ${formatDayAndTime(createdAt)}` }),
  reminder: ({ title }) => ({ label: 'Reminder', text: title }),
  vehicle: (vehicle) => ({ label: 'Vehicle', text: joinDetails(formatPlate(vehicle), formatVehicleName(vehicle)) }),
};

// The parts of a stored entry that have values which its user did not type.
const CONTEXT_PATTERN = /"(company|baseValues|baseRecord)":\{[^}]*\}/g;

/** Returns the `currency` and `distanceUnit` that the entry's values are in. */
export const selectEntryCompany = (state, entry) => entry.company ?? selectCompany(state);

function listFieldNames(values) {
  return Object.keys(ENTRY_FIELDS).filter((name) => ENTRY_FIELDS[name] && values[name] !== undefined);
}

/** An edit can clear a field, which is then shown. In any other write, an empty field was not entered. */
function listEnteredNames({ type, payload }) {
  const isEntered = (name) =>
    ![null, false].includes(payload[name]) || (OPERATIONS[type].kind === 'update' && name !== 'listUnitPrice');
  return listFieldNames(payload).filter(isEntered);
}

export function listTypedFieldNames(entry) {
  return listEnteredNames(entry).filter((name) => ENTRY_FIELDS[name].input);
}

/** For a refused delete of `record`: the values and children that its user had not seen. */
function listUnseenValues(state, { type, baseValues = {}, baseChildren = {} }, record, formatField) {
  const { recordType, listChildren } = OPERATIONS[type];
  const unseenValues = pickFields(record, listChangedFieldNames(recordType, record, baseValues));
  const children = listChildren?.(selectTables(state), record) ?? [];
  return [
    ...listFieldNames(unseenValues).map((name) => ({
      label: ENTRY_FIELDS[name].label,
      text: formatField(record, name),
    })),
    ...listUnseenChildren(children, baseChildren).map((child) => NEW_CHILD_DISPLAY[child.recordType](child.record)),
  ];
}

/** Returns `values` without the `lines` of a saved job that `otherValues` also has, so that the difference shows. */
function omitSharedLines(values, otherValues) {
  if (!values.lines || !otherValues?.lines) {
    return values;
  }
  const isShared = (line) => otherValues.lines.some((other) => listChangedFieldNames('line', line, other).length === 0);
  const lines = values.lines.filter((line) => !isShared(line));
  return { ...values, lines: lines.length > 0 ? lines : null };
}

/** Returns `{ label, text, winningText }` for each value of `entry`. `winningText` is set for the loser of a conflict. */
export function selectEntryValues(state, entry) {
  const { kind } = OPERATIONS[entry.type];
  const company = selectEntryCompany(state, entry);
  const isConflict = entry.rejection?.code === 'conflict' && entry.companyId === selectCompanyId(state);
  const winningRecord = isConflict ? selectEditedRecord(state, entry) : undefined;
  const formatField = (record, name) =>
    (record[name] ?? null) === null ? EMPTY_TEXT : ENTRY_FIELDS[name].formatValue(record[name], company, state);

  const values =
    kind === 'delete' && winningRecord
      ? listUnseenValues(state, entry, winningRecord, formatField)
      : listEnteredNames(entry).map((name) => ({
          label: ENTRY_FIELDS[name].label,
          text: formatField(omitSharedLines(entry.payload, winningRecord), name),
          winningText: winningRecord && formatField(omitSharedLines(winningRecord, entry.payload), name),
        }));
  return values.filter(({ text, winningText }) => text && (text !== EMPTY_TEXT || winningText !== EMPTY_TEXT));
}

/** JSON.parse would throw on a truncated string. */
const unescapeText = (text) => text.replace(/\\(.)/g, (match, character) => (character === 'n' ? '\n' : character));

/** Returns `{ label, text }` for each typed value that can still be found in the `text` of an unreadable value. */
export function extractTypedValues(text) {
  return [...text.replace(CONTEXT_PATTERN, '').matchAll(/"(\w+)":"((?:[^"\\]|\\.)*)/g)]
    .filter(([, name]) => ENTRY_FIELDS[name]?.input)
    .map(([, name, value]) => ({ label: ENTRY_FIELDS[name].label, text: unescapeText(value) }));
}
