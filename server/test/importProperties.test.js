import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { planImport } from '../src/imports/planImport.js';

// Few values, so that rows often share some of them and differ in others.
const VALUES_BY_HEADER = {
  Name: ['Ivy', 'Omar'],
  Phone: ['', '555-0101', '555-0102'],
  Email: ['', 'a@mail.example', 'b@mail.example'],
  Address: ['', '8 Oak Court', '12 Mill Road'],
  Plate: ['', 'AB123', 'CD456'],
  Vehicle: ['', 'Ford', 'Kia Soul', '2010 Kia Soul'],
  VIN: ['', '4S4BRBCC0C3000001'],
};

const rowArbitrary = fc.tuple(...Object.values(VALUES_BY_HEADER).map((values) => fc.constantFrom(...values)));
const markAsStored = (records) => records.map((record) => ({ ...record, isStored: true }));

test('a second import of any file adds nothing', async () => {
  const property = fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 8 }), async (rows) => {
    const bytes = Buffer.from([Object.keys(VALUES_BY_HEADER), ...rows].join('\n'));
    const first = await planImport({ bytes, storedRecords: { customers: [], vehicles: [] } });
    const storedRecords = { customers: markAsStored(first.customers), vehicles: markAsStored(first.vehicles) };

    const second = await planImport({ bytes, storedRecords });

    assert.deepEqual([...second.customers, ...second.vehicles], []);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});
