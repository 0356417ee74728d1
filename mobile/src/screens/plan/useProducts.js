import { findProductPlan } from '@hoistbook/domain';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

function indexByPlan(products) {
  return Object.fromEntries(products.map((product) => [findProductPlan(product.productId), product]));
}

/** Asks the store for its products. `productsByPlan` is empty until it responds, and while there is a `storeError`. */
export function useProducts() {
  const { billing } = useServices();
  const [result, setResult] = useState({ productsByPlan: {}, storeError: null });
  const reloadProducts = useCallback(
    () =>
      billing.getProducts().then(
        (products) => setResult({ productsByPlan: indexByPlan(products), storeError: null }),
        (storeError) => setResult({ productsByPlan: {}, storeError }),
      ),
    [billing],
  );

  useEffect(() => {
    reloadProducts();
  }, [reloadProducts]);

  return { ...result, reloadProducts };
}
