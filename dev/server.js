import path from 'node:path';

import { DATABASE_URL } from './backend/databaseAdmin.js';
import { startDevServer } from './backend/startDevServer.js';
import { seedDemoShop } from './demo/seedDemoShop.js';

const { HOST = '0.0.0.0', PORT = 4000, MEDIA_DIRECTORY = path.join(import.meta.dirname, 'media') } = process.env;

export const devServer = await startDevServer({
  databaseUrl: DATABASE_URL,
  mediaDirectory: MEDIA_DIRECTORY,
  host: HOST,
  port: PORT,
  seedDatabase: seedDemoShop,
  onCode: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
});

console.log(`Hoistbook API is listening on http://${HOST}:${devServer.port}`);
