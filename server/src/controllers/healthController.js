import * as healthModel from '../models/healthModel.js';

export async function checkHealth({ db, services }) {
  await healthModel.probeWrite(db);
  await services.mediaStorage.probeWrite();
  services.diskMonitor.assertNoDiskIsFull();
  return { status: 'ok' };
}
