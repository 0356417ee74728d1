import { listChangedFieldNames, listUnseenChildren, pickFields } from '@hoistbook/domain';

import { OPERATIONS } from '../../store/operations';
import { selectEditedRecord } from '../../store/outboxSelectors';
import { selectTables } from '../../store/recordSelectors';
import { selectCompany, selectCompanyId } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText, formatVehicleName, joinDetails } from '../../utils/textFormat';
import { ENTRY_FIELDS } from './entryFields';

const NEW_CHILD_DISPLAY = {
  line: ({ description }) => ({ label: 'Line', text: description }),
  note: ({ text }) => ({ label: 'Note', text }),
  media: ({ kind, createdAt }) => ({ label: capitalizeText(kind), text: `Added ${formatDayAndTime(createdAt)}` }),
  reminder: ({ title }) => ({ label: 'Reminder', text: title }),
  vehicle: (vehicle) => ({ label: 'Vehicle', text: joinDetails(vehicle.plate, formatVehicleName(vehicle)) }),
};

// The parts of a stored entry that have values which its user did not type.
const CONTEXT_PATTERN = /"(company|baseValues)":\{[^}]*\}/g;

/** Returns the `currency` and `distanceUnit` that the entry's values are in. */
export const selectEntryCompany = (state, entry) => entry.company ?? selectCompany(state);

function listFieldNames(values) {
  return Object.keys(ENTRY_FIELDS).filter((name) => ENTRY_FIELDS[name] && values[name] !== undefined);
}

export function listTypedFieldNames(entry) {
  return listFieldNames(entry.payload).filter((name) => ENTRY_FIELDS[name].input);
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

/** Returns `{ label, text, winningText }` for each value of `entry`. `winningText` is set for the loser of a conflict. */
export function selectEntryValues(state, entry) {
  const { kind } = OPERATIONS[entry.type];
  const company = selectEntryCompany(state, entry);
  const isConflict = entry.rejection?.code === 'conflict' && entry.companyId === selectCompanyId(state);
  const winningRecord = isConflict ? selectEditedRecord(state, entry) : undefined;
  const formatField = (record, name) =>
    (record[name] ?? null) === null ? 'None' : ENTRY_FIELDS[name].formatValue(record[name], company, state);

  const values =
    kind === 'delete' && winningRecord
      ? listUnseenValues(state, entry, winningRecord, formatField)
      : listFieldNames(entry.payload)
          .filter((name) => entry.payload[name] !== null || (kind === 'update' && name !== 'listUnitPrice'))
          .map((name) => ({
            label: ENTRY_FIELDS[name].label,
            text: formatField(entry.payload, name),
            winningText: winningRecord && formatField(winningRecord, name),
          }));
  return values.filter(({ text }) => text);
}

/** Returns `{ label, text }` for each typed value that can still be found in the `text` of an unreadable value. */
export function extractTypedValues(text) {
  return [...text.replace(CONTEXT_PATTERN, '').matchAll(/"(\w+)":"((?:[^"\\]|\\.)*)/g)]
    .filter(([, name]) => ENTRY_FIELDS[name]?.input)
    .map(([, name, value]) => ({ label: ENTRY_FIELDS[name].label, text: value }));
}
