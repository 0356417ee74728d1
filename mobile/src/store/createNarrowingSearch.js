import { areTermsNarrower } from '@hoistbook/domain';

/**
 * Returns `findMatches(terms)`, which lists the `records` that pass `createMatcher(terms)`, or without terms all of them.
 * When `terms` narrow those of the previous call, as they do while a user types, it checks only that call's matches.
 */
export function createNarrowingSearch(records, createMatcher) {
  let previous = { terms: [], matches: records };

  return (terms) => {
    if (terms.length === 0) {
      return records;
    }
    const candidates = areTermsNarrower(terms, previous.terms) ? previous.matches : records;
    previous = { terms, matches: candidates.filter(createMatcher(terms)) };
    return previous.matches;
  };
}
