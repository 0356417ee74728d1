// Runs before the tests, so that a missing prerequisite gives one short message.

import { runAdminQuery } from '../backend/databaseAdmin.js';
import { getChromiumOptions } from './chromium.js';

await runAdminQuery('SELECT 1');
getChromiumOptions();
