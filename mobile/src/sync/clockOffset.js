import { readOptionalValue, serializeValue } from '../storage/storedValues';
import { connectionChanged } from '../store/connectionSlice';

const CLOCK_OFFSET_KEY = 'clockOffset';

/** Returns the server's current time in epoch milliseconds, as far as the phone knows it. */
export function getServerTime(state, clock) {
  return clock.now() + state.connection.clockOffsetMs;
}

export function getServerTimestamp(state, clock) {
  return new Date(getServerTime(state, clock)).toISOString();
}

export function restoreClockOffset() {
  return async (dispatch, getState, { services }) => {
    const clockOffsetMs = (await readOptionalValue(services, CLOCK_OFFSET_KEY)) ?? 0;
    dispatch(connectionChanged({ clockOffsetMs }));
  };
}

/**
 * The server read `serverTime` between `sentAt` and `receivedAt`, which bounds the offset. The offset moves only as far
 * as those bounds require, so a slow response or a suspended app cannot make it worse.
 */
export function correctClockOffset({ sentAt, receivedAt, serverTime }) {
  return async (dispatch, getState, { services }) => {
    const previousOffsetMs = getState().connection.clockOffsetMs;
    const minOffsetMs = Date.parse(serverTime) - receivedAt;
    const maxOffsetMs = Date.parse(serverTime) - sentAt;
    const clockOffsetMs = Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs);
    if (clockOffsetMs !== previousOffsetMs) {
      dispatch(connectionChanged({ clockOffsetMs }));
      await services.storage
        .setItem(CLOCK_OFFSET_KEY, serializeValue(clockOffsetMs))
        .catch(() => dispatch(connectionChanged({ hasCacheSaveFailed: true })));
    }
  };
}
