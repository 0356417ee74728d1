import { renderHook, waitFor } from '@testing-library/react-native';
import { startTransition, useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { createShop } from '../../../dev/testing/factories';
import { fetchOlderOrderSummaries } from '../../src/actions/historyActions';
import { useOlderOrders } from '../../src/screens/history/useOlderOrders';
import { openStore } from '../support/syncedStore';

jest.mock('../../src/actions/historyActions');

test('a response that arrives as the next search renders does not complete that search', async () => {
  const { store } = await openStore(await createShop());
  let resolvePage;
  fetchOlderOrderSummaries.mockReturnValue(() => new Promise((resolve) => (resolvePage = resolve)));

  function useSearchWithLateResponse() {
    const [params, setParams] = useState({ search: 'squeak' });
    useOlderOrders(params);
    useLayoutEffect(() => resolvePage?.({ items: [], nextCursor: null }), [params]);
    return setParams;
  }

  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const setParams = renderHook(useSearchWithLateResponse, { wrapper }).result.current;
  await waitFor(() => expect(fetchOlderOrderSummaries).toHaveBeenCalled());

  // Inside act(), the effects would run before the response.
  startTransition(() => setParams({ search: 'squea' }));

  await waitFor(() => expect(fetchOlderOrderSummaries).toHaveBeenLastCalledWith({ search: 'squea' }));
});
