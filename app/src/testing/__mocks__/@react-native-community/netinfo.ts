import { useSyncExternalStore } from 'react';

let state = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} };
const listeners = new Set();

/** For tests: changes the connection and tells the listeners. */
export function setConnection(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener(state));
}

export function addEventListener(listener) {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

export const configure = () => undefined;
export const fetch = async () => state;
export const useNetInfo = () => useSyncExternalStore(addEventListener, () => state);

export default { addEventListener, configure, fetch, refresh: fetch };
