import { fork } from 'node:child_process';
import { once } from 'node:events';

import { readPhoneFiles, RELEASED_PHONE, setClockToUpgradeTime } from '../../../dev/testing/releases/releasedData';
import { createPhone } from '../support/phone';

/** Points TEST_API_URL at a new server on the released database. Resolves to a function that undoes both. */
export async function startUpgradedServer() {
  const sharedServerUrl = process.env.TEST_API_URL;
  const child = fork(require.resolve('../../../dev/testing/releases/upgradedServerProcess'));
  const exitPromise = once(child, 'exit');
  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exitPromise.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)));
  });

  return async () => {
    process.env.TEST_API_URL = sharedServerUrl;
    child.disconnect();
    await exitPromise;
  };
}

/** Resolves to a phone with the storage, tokens and files that release 1.0.0 left on it. */
export async function createReleasedPhone() {
  setClockToUpgradeTime();
  const phone = await createPhone();
  await phone.storage.multiSet(Object.entries(RELEASED_PHONE.storage));
  await phone.tokenStorage.saveTokens(RELEASED_PHONE.tokens);
  for (const { filePath, content } of readPhoneFiles()) {
    phone.mediaFiles.contentsByUri.set(await phone.mediaFiles.getUri(filePath), content);
  }
  return phone;
}
