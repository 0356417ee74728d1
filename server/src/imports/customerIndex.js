import { normalizeSearchValue } from '@hoistbook/domain';

import { extractDigits } from './cellText.js';

// Keeps the time linear when thousands of rows have one name, such as "Cash customer".
const MAX_CANDIDATE_COUNT = 100;

/** A number has the same last 9 digits with or without a country code or trunk prefix. */
export function buildPhoneKey(phone) {
  return extractDigits(phone).slice(-9);
}

/** "Lee, Ann" can also be "Ann Lee". */
function listNameKeys(name, nameKey) {
  const [lastName, firstName] = name.split(',');
  return firstName ? [nameKey, normalizeSearchValue(`${firstName} ${lastName}`)] : [nameKey];
}

/** `customer` is a record, or a row's customer with its lists of `phones` and `emails`. */
export function buildIdentity({ name = '', externalId, address, phone, email, phones = [phone], emails = [email] }) {
  const nameKey = normalizeSearchValue(name) || name;
  const details = { externalId, address, phone: phones[0], email: emails[0] };
  const contacts = [...phones.filter(Boolean).map(buildPhoneKey), ...emails.filter(Boolean)];
  // Relatives share a name and an address, so an address identifies only a customer without a phone or email.
  const identifiers = contacts.length === 0 && address ? [normalizeSearchValue(address)] : contacts;
  return {
    nameKey,
    externalId,
    address,
    contactKeys: listNameKeys(name, nameKey).flatMap((key) => identifiers.map((identifier) => `${key}\n${identifier}`)),
    detailNames: Object.keys(details).filter((detailName) => details[detailName]),
  };
}

/** Finds the records that a customer of the file can be. Its functions take the result of `buildIdentity`. */
export function createCustomerIndex() {
  const recordsByName = new Map();
  const recordsByExternalId = new Map();
  const recordsByContact = new Map();
  const detailNamesByRecord = new Map();
  const fileIdsByRecord = new Map();

  function appendRecord(recordsByKey, key, record) {
    const records = recordsByKey.get(key) ?? [];
    if (records.length < MAX_CANDIDATE_COUNT && !records.includes(record)) {
      recordsByKey.set(key, records.concat(record));
    }
  }

  function indexRecord(record, { nameKey, externalId, contactKeys, detailNames }) {
    appendRecord(recordsByName, nameKey, record);
    contactKeys.forEach((key) => appendRecord(recordsByContact, key, record));
    if (externalId) {
      appendRecord(recordsByExternalId, externalId, record);
    }
    detailNamesByRecord.set(record, [...new Set(detailNames.concat(detailNamesByRecord.get(record) ?? []))]);
  }

  /** The shop's own export names a stored record by its id. */
  function addStoredRecord(record) {
    indexRecord(record, buildIdentity(record));
    appendRecord(recordsByExternalId, record.id, record);
  }

  /** Records that the file's customer with `identity` is `record`. */
  function addMatch(record, identity) {
    indexRecord(record, identity);
    if (identity.externalId) {
      fileIdsByRecord.set(record, identity.externalId);
    }
  }

  /** For a record that shares no id, phone or email with `identity`: a detail that both have then differs. */
  function hasDifferentDetail(record, { detailNames, address }) {
    const hasSameAddress = () => normalizeSearchValue(record.address ?? address) === normalizeSearchValue(address);
    return detailNames.some(
      (name) => detailNamesByRecord.get(record).includes(name) && !(name === 'address' && hasSameAddress()),
    );
  }

  /** Lists the records with the same name and id, or else name and contact, or else name and no different detail. */
  function listMatches(identity) {
    const { nameKey, externalId, contactKeys } = identity;
    const recordsWithId = recordsByExternalId.get(externalId) ?? [];
    if (nameKey === '') {
      return recordsWithId;
    }
    // Two ids in one file are two customers, whatever else they share.
    const hasNoOtherId = (record) => !externalId || (fileIdsByRecord.get(record) ?? externalId) === externalId;
    const match =
      recordsWithId.find((record) => record.id === externalId || buildIdentity(record).nameKey === nameKey) ??
      contactKeys.flatMap((key) => recordsByContact.get(key) ?? []).find(hasNoOtherId);
    return match
      ? [match]
      : (recordsByName.get(nameKey) ?? []).filter((record) => !hasDifferentDetail(record, identity));
  }

  return { addStoredRecord, addMatch, listMatches };
}
