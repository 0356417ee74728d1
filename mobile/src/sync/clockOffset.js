import { clockOffsetChanged } from '../store/connectionSlice';
import { readOptionalValue, serializeValue } from './storedValues';

const CLOCK_OFFSET_KEY = 'clockOffset';

export function restoreClockOffset() {
  return async (dispatch, getState, { services }) => {
    dispatch(clockOffsetChanged((await readOptionalValue(services.storage, CLOCK_OFFSET_KEY)) ?? 0));
  };
}

/** Corrects the offset only when it places `serverTime` outside the request's duration, so most polls store nothing. */
export function correctClockOffset({ sentAt, receivedAt, serverTime }) {
  return async (dispatch, getState, { services }) => {
    const localServerTime = Date.parse(serverTime) - getState().connection.clockOffsetMs;
    if (localServerTime >= sentAt && localServerTime <= receivedAt) {
      return;
    }
    const clockOffsetMs = Math.round(Date.parse(serverTime) - (sentAt + receivedAt) / 2);
    dispatch(clockOffsetChanged(clockOffsetMs));
    await services.storage.setItem(CLOCK_OFFSET_KEY, serializeValue(clockOffsetMs));
  };
}
