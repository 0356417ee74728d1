import * as z from 'zod';

import { PRODUCT_IDS } from '../plans.js';
import { idSchema, longTextSchema } from './fields.js';

export const verifyPurchaseSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.enum(Object.values(PRODUCT_IDS)),
  // The token becomes a segment of the store's URL, where "." and ".." would change the path.
  purchaseToken: longTextSchema.regex(/[^.]/, 'The store doesn’t know this purchase.'),
});

export const updateSubscriptionSchema = z.object({ basicCompanyId: idSchema });
