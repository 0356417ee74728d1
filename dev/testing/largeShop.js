import pg from 'pg';

const INSERT_CUSTOMERS = `
  INSERT INTO customers (company_id, id, name, phone, email, address, search_text, created_at, updated_at, sync_version)
  SELECT id, gen_random_uuid(), 'Customer Number ' || n, '(217) 555-' || n, 'customer' || n || '@mail.example',
    n || ' North Grand Avenue, Springfield, IL 62702', 'customernumber' || n || ' 217555' || n, now(), now(),
    sync_version + n
  FROM companies, generate_series(1, $2::int) AS n WHERE id = $1`;

const INSERT_VEHICLES = `
  WITH owners AS (SELECT id, row_number() OVER () - 1 AS owner_index FROM customers WHERE company_id = $1)
  INSERT INTO vehicles (company_id, id, customer_id, plate, vin, make, model, year, color, mileage, search_text,
    created_at, updated_at, sync_version)
  SELECT companies.id, gen_random_uuid(), owners.id, 'AB-' || n, '2T3W1RFV0KW000000', 'Toyota', 'RAV4', 2019, 'Silver',
    61480, 'ab' || n, now(), now(), sync_version + $2::int + n
  FROM companies, generate_series(1, $3::int) AS n JOIN owners ON owner_index = n % $2 WHERE companies.id = $1`;

const ADVANCE_VERSION = 'UPDATE companies SET sync_version = sync_version + $2 WHERE id = $1';

/** Fills a company of the test server with SQL, where the API would take minutes. Each row gets its own version. */
export async function insertCustomersAndVehicles(companyId, { customerCount, vehicleCount }) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    await client.query(INSERT_CUSTOMERS, [companyId, customerCount]);
    await client.query('ANALYZE customers');
    await client.query(INSERT_VEHICLES, [companyId, customerCount, vehicleCount]);
    await client.query(ADVANCE_VERSION, [companyId, customerCount + vehicleCount]);
  } finally {
    await client.end();
  }
}
