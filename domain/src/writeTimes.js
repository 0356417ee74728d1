/** Returns the time to store for a write to `order`: `writtenAt`, but never a time before the order was opened. */
export function getOrderWriteTime(order, writtenAt) {
  return writtenAt < order.openedAt ? order.openedAt : writtenAt;
}
