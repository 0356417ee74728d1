import { removePluralEnding } from '@hoistbook/domain';

/**
 * Returns `findMatches(term)`, which lists the `records` that pass `createTermMatcher(term)`, or all of them for "".
 * When `term` extends that of the previous call, as it does while a user types, it checks only that call's matches.
 */
export function createNarrowingSearch(records, createTermMatcher) {
  let previous = { term: '', matches: records };

  return (term) => {
    if (term === '') {
      return records;
    }
    if (term !== previous.term) {
      // A plural can match more: "batteries" finds "battery", which "batterie" does not.
      const candidates = removePluralEnding(term).includes(previous.term) ? previous.matches : records;
      previous = { term, matches: candidates.filter(createTermMatcher(term)) };
    }
    return previous.matches;
  };
}
