// Fills orders with SQL, where the API would take minutes or refuse.

import * as orderModel from '@hoistbook/server/src/models/orderModel.js';

/** Adds `copyCount` copies of the last row that `order` has in `tableName`, and updates the order's size. */
export async function copyLastChild(database, order, { tableName, copyCount }) {
  await database.execute(
    `INSERT INTO ${tableName}
     SELECT copy.*
     FROM (SELECT * FROM ${tableName} WHERE company_id = $1 AND order_id = $2 ORDER BY position DESC LIMIT 1) AS child,
       generate_series(1, $3::int) AS copy_number,
       jsonb_populate_record(NULL::${tableName}, to_jsonb(child) || jsonb_build_object(
         'id', gen_random_uuid(), 'number', to_jsonb(child) ->> 'number' || '-' || copy_number
       )) AS copy`,
    [order.companyId, order.id, copyCount],
  );
  await orderModel.updateOrder(database, await orderModel.findOrder(database, { ...order, orderId: order.id }));
}
