import { hasPermission, parseOrderSearchTerms } from '@hoistbook/domain';

import * as orderListModel from '../models/orderListModel.js';
import { buildContainsPattern, buildPage } from '../utils/pagination.js';
import { presentOrder } from './orderAccess.js';

export async function listOrders(context) {
  const { db, companyId, userId, role, query } = context;
  const rows = await orderListModel.listOrders(db, {
    ...query,
    companyId,
    assigneeId: hasPermission(role, 'viewAllOrders') ? undefined : userId,
    patterns: parseOrderSearchTerms(query.search ?? '').map(buildContainsPattern),
    includesPhone: hasPermission(role, 'viewContactDetails'),
    includesDocuments: hasPermission(role, 'manageDocuments'),
    rowCount: query.pageSize + 1,
  });
  const orders = rows.map((order) => presentOrder(context, order));
  return buildPage(orders, query.pageSize, (order) => [order.number, order.closedAt]);
}
