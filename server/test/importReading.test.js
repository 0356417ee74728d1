import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { parseVehicleDescription } from '../src/imports/vehicleDescription.js';
import { readRecords } from './support/imports.js';

const readLines = (...lines) => readRecords(lines.join('\n'));

describe('columns', () => {
  const HEADERS_BY_FIELD = {
    name: ['Customer name', 'Customer full name', 'Cliente', 'Owner', 'Customer/Company'],
    company: ['Organization Name', 'Company'],
    phone: [
      'Phone Number',
      'Phone #',
      'Home #',
      'Work #',
      'Mobile',
      'Mobile Phone',
      'Home Phone',
      'Business Phone',
      'Phone 1 - Value',
    ],
    email: ['Email Address', 'E-mail Address', 'E-mail 1 - Value', 'Email (optional)'],
    address: [
      'Bill address',
      'Street Address 1',
      'Home Street',
      'Postal Code',
      'Postcode',
      'City/State/Zip',
      'Address 1 - Formatted',
    ],
    notes: ['Memo', 'Customer notes'],
    externalId: ['Customer ID', 'Customer #'],
    plate: ['License plate', 'License', 'Reg', 'reg_num', 'Plate/Tag', 'Placa'],
    vehicle: ['Veículo', 'Truck', 'Vehicle Description', 'Year/Make/Model'],
    mileage: ['Odometer', 'milage', 'Mileage (km)'],
  };
  for (const [fieldName, headers] of Object.entries(HEADERS_BY_FIELD)) {
    for (const header of headers) {
      test(`"${header}" is matched to ${fieldName}`, async () => {
        const { summary } = await readLines(`Status,${header}`, 'a,b');

        assert.deepEqual(summary.mapping[fieldName], [1]);
      });
    }
  }

  for (const headers of ['Family Name,Given Name', 'Surname,First Name', 'Apellido,Nombre', 'Name,Vorname']) {
    test(`"${headers}" give one name`, async () => {
      assert.deepEqual((await readLines(headers, 'Tran,Ivy')).customers, [{ name: 'Ivy Tran' }]);
    });
  }

  test('a chosen column leaves the field that its header matches', async () => {
    const { customers } = await readRecords('Name,Phone\nIvy,555-0104', { mapping: { notes: [1] } });

    assert.deepEqual(customers, [{ name: 'Ivy', notes: '555-0104' }]);
  });

  test('a file without a header keeps its first row', async () => {
    const { customers } = await readRecords('Ivy,555-0104,Mobile\nOmar,555-0103,Selma', { mapping: { name: [0] } });

    assert.deepEqual(customers, [{ name: 'Ivy' }, { name: 'Omar' }]);
  });

  test('unknown headers are offered for mapping', async () => {
    const { summary } = await readLines('Asiakas,Puhelin', 'Ivy,555-0104');

    assert.equal(summary.needsNameColumn, true);
    assert.deepEqual(summary.columns[0], { index: 0, header: 'Asiakas', example: 'Ivy' });
  });
});

describe('values', () => {
  for (const [description, year, make, model, color = ''] of [
    ['Peugeot 2008', '', 'Peugeot', '2008'],
    ['Peugeot 2008 2019', '2019', 'Peugeot', '2008'],
    ['2019 Ram 1500', '2019', 'Ram', '1500'],
    ['Honda Civic (2016)', '2016', 'Honda', 'Civic'],
    ['2021 Kia Soul (green)', '2021', 'Kia', 'Soul', 'green'],
    ['2016/Honda/CR-V', '2016', 'Honda', 'CR-V'],
    ["'09 Jeep Grand Cherokee", "'09", 'Jeep', 'Grand Cherokee'],
    ['Red 2020 Alfa Romeo Giulia', '2020', 'Alfa Romeo', 'Giulia', 'Red'],
  ]) {
    test(`"${description}" is split into its parts`, () => {
      assert.deepEqual(parseVehicleDescription(description), { year, make, model, color });
    });
  }

  for (const [header, cell, expectedValues] of [
    ['Phone', '555-0101 ::: 555-0102', { phone: '555-0101', notes: 'Other phone: 555-0102' }],
    ['Phone', 'Phone: 555-0101 Mobile: 555-0102', { phone: '555-0101', notes: 'Other phone: 555-0102' }],
    ['Phone', '030/1234567', { phone: '030/1234567' }],
    ['Phone', '="0612345678"', { phone: '0612345678' }],
    ['Email', 'Ivy <IVY@mail.example>', { email: 'ivy@mail.example' }],
    ['Email', 'a@mail.example; b@mail.example', { email: 'a@mail.example', notes: 'Other email: b@mail.example' }],
    ['Zip', '62701.0', { address: '62701' }],
    ['Terms', 'Net 30', { paymentTermDays: 30 }],
    ['Company', 'Grove Couriers', { notes: 'Company: Grove Couriers' }],
  ]) {
    test(`${header} "${cell}" is read`, async () => {
      assert.deepEqual((await readLines(`Name,${header}`, `Ivy,${cell}`)).customers, [
        { name: 'Ivy', ...expectedValues },
      ]);
    });
  }

  for (const [header, cell] of [
    ['Phone', '2.17556E+09'],
    ['Phone', 'ask wife'],
    ['Email', 'ivy at home'],
    ['Tax exempt', 'maybe'],
    ['Plate', 'ask the owner!'],
    ['Year', '1890'],
    ['Mileage', 'a lot'],
  ]) {
    test(`${header} "${cell}" is left out and reported`, async () => {
      const { customers, vehicles, problems } = await readLines(`Name,Vehicle,${header}`, `Ivy,Ford Ranger,${cell}`);

      assert.deepEqual(customers, [{ name: 'Ivy' }]);
      assert.deepEqual(vehicles, [{ owner: 'Ivy', make: 'Ford', model: 'Ranger' }]);
      assert.deepEqual(problems, [[2, 'invalid_value']]);
    });
  }

  test('the mobile number goes before the home number', async () => {
    const { customers } = await readLines('Name,Home Phone,Mobile', 'Ivy,555-0101,555-0102');

    assert.deepEqual(customers, [{ name: 'Ivy', phone: '555-0102', notes: 'Other phone: 555-0101' }]);
  });

  test('a plate without a make or model is kept and reported', async () => {
    const { vehicles, problems } = await readLines('Name,Plate', 'Ivy,AB123');

    assert.deepEqual(vehicles, [{ owner: 'Ivy', plate: 'AB123', make: 'Unknown', model: 'vehicle' }]);
    assert.deepEqual(problems, [[2, 'incomplete_vehicle']]);
  });
});

describe('rows', () => {
  test('a row without a name is left out with its cells', async () => {
    const { summary } = await readLines('Name,Phone', '', ',555-0104');

    assert.deepEqual(summary.problemRows, [
      {
        rowNumber: 3,
        isLeftOut: true,
        problems: [{ code: 'no_name', message: 'It has no customer name.' }],
        cells: ['', '555-0104'],
      },
    ]);
  });

  test('a row with more cells than the header is left out', async () => {
    assert.deepEqual((await readLines('Name,Notes', 'Tran, Ivy,Pays cash')).problems, [[2, 'extra_cells']]);
  });

  for (const name of ['Total Plumbing', 'Page Turner', '24 Hour Towing', 'Null']) {
    test(`"${name}" in the last row is a customer`, async () => {
      assert.deepEqual((await readLines('Name,Phone', 'Ivy,555-0104', '', name)).customers[1], { name });
    });
  }

  test('a visit without a phone or plate joins the same customer and vehicle', async () => {
    const { customers, vehicles } = await readLines(
      'Name,Phone,Plate,Vehicle,Mileage',
      'Ivy,,,Ford Ranger,90k',
      'Ivy,555-0104,AB123,Ford Ranger,80000',
    );

    assert.deepEqual(customers, [{ name: 'Ivy', phone: '555-0104' }]);
    assert.deepEqual(vehicles, [{ owner: 'Ivy', plate: 'AB123', make: 'Ford', model: 'Ranger', mileage: 90000 }]);
  });

  test('the notes of several visits are joined once each', async () => {
    const { customers } = await readLines('Name,Notes', 'Ivy,Pays cash', 'Ivy,Has a dog', 'Ivy,Pays cash');

    assert.deepEqual(customers, [{ name: 'Ivy', notes: 'Pays cash\nHas a dog' }]);
  });

  test('two customers with one phone stay two', async () => {
    assert.equal((await readLines('Name,Phone', 'Ivy Tran,555-0104', 'Minh Tran,555-0104')).customers.length, 2);
  });

  test('a row that fits two customers is left out', async () => {
    const { problems } = await readLines('Name,Phone,Vehicle', 'Omar,,Kia Soul', 'Omar,555-0103,', 'Omar,555-0199,');

    assert.deepEqual(problems, [[2, 'ambiguous_customer']]);
  });

  test('a second address of one customer is reported', async () => {
    const { problems } = await readLines('Name,Phone,Address', 'Ivy,555-0104,8 Oak Court', 'Ivy,555-0104,12 Mill Road');

    assert.deepEqual(problems, [[3, 'different_value']]);
  });

  test('a second owner of one plate is reported', async () => {
    const { problems } = await readLines('Name,Plate,Vehicle', 'Ivy,AB-123,Kia Soul', 'Omar,ab123,Kia Soul');

    assert.deepEqual(problems, [[3, 'different_owner']]);
  });
});

describe('a list that is kept by hand', () => {
  for (const headers of [
    'Vehicle 1,Plate 1,Vehicle 2,Plate 2',
    'Car,Tag,Car #2,Tag #2',
    'Car,Plate,2nd car,Car 2 plate',
  ]) {
    test(`"${headers}" give a row two vehicles`, async () => {
      const { vehicles } = await readLines(`Name,${headers}`, 'Ann,Honda Fit,AA1,Ford Edge,BB2', 'Joe,Kia Rio,CC3,,');

      assert.deepEqual(vehicles, [
        { plate: 'AA1', make: 'Honda', model: 'Fit', owner: 'Ann' },
        { plate: 'BB2', make: 'Ford', model: 'Edge', owner: 'Ann' },
        { plate: 'CC3', make: 'Kia', model: 'Rio', owner: 'Joe' },
      ]);
    });
  }

  test('a second vehicle in one cell is reported', async () => {
    const { vehicles, problems } = await readLines('Name,Vehicle', 'Ann,2011 Ram 1500 & 2015 Ford Focus');

    assert.deepEqual(vehicles, [{ year: 2011, make: 'Ram', model: '1500', owner: 'Ann' }]);
    assert.deepEqual(problems, [[2, 'invalid_value']]);
  });

  test('a ditto mark repeats the cell above it', async () => {
    const { vehicles } = await readLines('Name,Vehicle', 'Ann,Honda Fit', '"""",Ford Edge', 'ditto,Kia Rio');

    assert.deepEqual(
      vehicles.map(({ owner }) => owner),
      ['Ann', 'Ann', 'Ann'],
    );
  });

  test('an index letter is no customer', async () => {
    const { customers } = await readLines('Name,Phone', 'A,', 'Abbott,555-0101', 'J,555-0102');

    assert.deepEqual(
      customers.map(({ name }) => name),
      ['Abbott', 'J'],
    );
  });

  test('the examples come from rows that are imported', async () => {
    const { summary } = await readLines('Name,Phone', 'A,', 'Abbott,555-0101');

    assert.equal(summary.examples.name, 'Abbott');
  });

  test('"Lee, Ann" and "Ann Lee" with one phone are one customer', async () => {
    const { customers } = await readLines('Name,Phone', 'Ann Lee,217-555-0120', '"Lee, Ann",2175550120');

    assert.deepEqual(customers, [{ name: 'Ann Lee', phone: '217-555-0120' }]);
  });

  test('two phones that only a space separates are split', async () => {
    const { customers } = await readLines('Name,Phone', 'Ann,217-555-0108 (217) 555-0109');

    assert.deepEqual(customers, [{ name: 'Ann', phone: '217-555-0108', notes: 'Other phone: (217) 555-0109' }]);
  });

  test('two vehicles with a temporary tag are both imported without a plate', async () => {
    const { vehicles } = await readLines('Name,Vehicle,Tag', 'Ann,Kia Soul,TEMP', 'Joe,Kia Rio,temp');

    assert.deepEqual(vehicles, [
      { make: 'Kia', model: 'Soul', owner: 'Ann' },
      { make: 'Kia', model: 'Rio', owner: 'Joe' },
    ]);
  });

  test('the state of a plate is no address', async () => {
    assert.deepEqual((await readLines('Name,License #,State', 'Ann,AA1,IL')).customers, [{ name: 'Ann' }]);
  });

  test('"ST" is the state of an address', async () => {
    const { customers } = await readLines('Name,City,ST,Zip', 'Ann,Springfield,IL,62701');

    assert.equal(customers[0].address, 'Springfield, IL 62701');
  });
});
