import { accountRoutes } from './accountRoutes.js';
import { authRoutes } from './authRoutes.js';
import { companyRoutes } from './companyRoutes.js';
import { customerRoutes } from './customerRoutes.js';
import { exportRoutes } from './exportRoutes.js';
import { foundWorkRoutes } from './foundWorkRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { importRoutes } from './importRoutes.js';
import { jobTemplateRoutes } from './jobTemplateRoutes.js';
import { lineRoutes } from './lineRoutes.js';
import { mediaRoutes } from './mediaRoutes.js';
import { noteRoutes } from './noteRoutes.js';
import { orderListRoutes } from './orderListRoutes.js';
import { orderRoutes } from './orderRoutes.js';
import { pageRoutes } from './pageRoutes.js';
import { paymentRoutes } from './paymentRoutes.js';
import { quoteRoutes } from './quoteRoutes.js';
import { receiptRoutes } from './receiptRoutes.js';
import { reminderRoutes } from './reminderRoutes.js';
import { reportRoutes } from './reportRoutes.js';
import { subscriptionRoutes } from './subscriptionRoutes.js';
import { syncRoutes } from './syncRoutes.js';
import { teamRoutes } from './teamRoutes.js';
import { vehicleRoutes } from './vehicleRoutes.js';

export const routes = [
  ...syncRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...customerRoutes,
  ...exportRoutes,
  ...foundWorkRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...jobTemplateRoutes,
  ...lineRoutes,
  ...mediaRoutes,
  ...noteRoutes,
  ...orderListRoutes,
  ...orderRoutes,
  ...pageRoutes,
  ...paymentRoutes,
  ...quoteRoutes,
  ...receiptRoutes,
  ...reminderRoutes,
  ...reportRoutes,
  ...subscriptionRoutes,
  ...teamRoutes,
  ...vehicleRoutes,
];
