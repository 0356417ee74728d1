import { guessValuesFromQuery } from '../../src/screens/newOrder/newOrderForm';

test.each([
  ['555-0188', { phone: '555-0188' }],
  ['+44 7700 900123', { phone: '+44 7700 900123' }],
  ['8xpd917', { plate: '8XPD917' }],
  ['123456', { plate: '123456' }],
  ['2t3w1rfv0kw012345', { vin: '2T3W1RFV0KW012345' }],
  ['honda', { make: 'Honda' }],
  ['no plate', { hasPlate: false }],
  ['Ana Silva', { name: 'Ana Silva' }],
  ['order 5', {}],
])('New vehicle takes the search "%s" as %j', (query, expectedValues) => {
  expect(guessValuesFromQuery(query)).toEqual(expectedValues);
});
