import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '../src/index.js';

const matchesQuery = (values, query) => matchesSearchTerms(buildSearchText(values), parseSearchTerms(query));

for (const [query, value] of [
  ['jose', 'José'],
  ['JOSÉ', 'Jose'],
  ['lukasz', 'Łukasz'],
  ['obrien', 'O’Brien'],
  ['webb marcus', 'Marcus Webb'],
  ['bno1234', 'B-NO-1234'],
  ['2175550188', '(217) 555-0188'],
  ['217 555 0188', '2175550188'],
  ['+1 (217) 555-0188', '217-555-0188'],
  ['+44 20 7946 0958', '020 7946 0958'],
  ['\u202a217-555-0188\u202c', '217-555-0188'],
  ['王', '王伟'],
  ['100%', '100% Towing'],
]) {
  test(`the search "${query}" finds "${value}"`, () => {
    assert.equal(matchesQuery([value], query), true);
  });
}

test('a percent sign matches only itself', () => {
  assert.equal(matchesQuery(['1000 Tires'], '100%'), false);
});

test('a term does not match across two fields', () => {
  assert.equal(matchesQuery(['Webb', '555'], 'bb55'), false);
});
