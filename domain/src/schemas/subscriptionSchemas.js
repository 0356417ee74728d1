import * as z from 'zod';

import { PRODUCT_IDS } from '../plans.js';
import { longTextSchema } from './fields.js';

export const verifyPurchaseSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.enum(Object.values(PRODUCT_IDS)),
  purchaseToken: longTextSchema,
});
