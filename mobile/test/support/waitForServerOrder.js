import { waitFor } from '@testing-library/react-native';

import { getOrder } from '../../../dev/testing/factories';

export function waitForServerOrder(client, order, expectedFields) {
  return waitFor(async () => expect(await getOrder(client, order)).toMatchObject(expectedFields));
}
