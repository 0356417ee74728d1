import { removePluralEnding } from '@hoistbook/domain';

/** A longer term matches less, unless it is a plural: "batteries" finds "battery", which "batterie" does not. */
function isNarrowerTerm(term, previousTerm) {
  return term === previousTerm || removePluralEnding(term).includes(previousTerm);
}

/** True when each match of `terms` is also a match of `previousTerms`. */
export function areTermsNarrower(terms, previousTerms) {
  return previousTerms.every((previousTerm) => terms.some((term) => isNarrowerTerm(term, previousTerm)));
}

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
