import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

import { createOrder, createShop } from '../../../dev/testing/factories.js';

/** Creates an order in a Pro shop. `directory` holds that shop's media files. */
export async function createProOrder(services) {
  const { client, company } = await createShop({ plan: 'pro' });
  const directory = services.mediaStorage.getFilePath(`${company.id}/media`);
  const listFileNames = async () => (existsSync(directory) ? readdir(directory) : []);
  return { client, company, order: await createOrder(client), directory, listFileNames };
}
