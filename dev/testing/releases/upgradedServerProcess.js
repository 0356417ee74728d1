// For `fork`: runs the current server on the released data, sends its URL, and stops when the parent disconnects.

import { startTestServer } from '../startTestServer.js';
import { setClockToUpgradeTime } from './releasedData.js';
import { restoreReleasedData } from './restoreReleasedData.js';

setClockToUpgradeTime();
const server = await startTestServer({ restoreData: restoreReleasedData });
process.once('disconnect', server.stop);
process.send(server.url);
