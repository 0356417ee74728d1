import * as healthModel from '../models/healthModel.js';

export async function checkHealth({ db }) {
  await healthModel.pingDatabase(db);
  return { status: 'ok' };
}
