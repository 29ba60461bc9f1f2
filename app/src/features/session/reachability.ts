import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { CallFailure } from '@/utils/call-failure';

import { api } from './api-client';

const HEALTH_PATH = '/health';
const RECHECK_MS = 2_000;

let recheck: ReturnType<typeof setTimeout> | undefined;
let checkUnderWay: Promise<boolean> | null = null;

/** Asks the server whether it is there, and goes on asking for as long as it is not. */
export function checkServer(): Promise<boolean> {
  checkUnderWay ??= api
    .get(HEALTH_PATH)
    .then(
      () => true,
      () => false,
    )
    .then((reached) => {
      checkUnderWay = null;
      clearTimeout(recheck);
      if (!reached) recheck = setTimeout(checkServer, RECHECK_MS);
      onlineManager.setOnline(reached);
      return reached;
    });
  return checkUnderWay;
}

/** Keeps react-query's `onlineManager` meaning "our server answers". */
export function watchReachability(): void {
  // Left alone, NetInfo asks Google whether the internet is there. Only our own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  onlineManager.setEventListener(() => undefined);
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (error instanceof CallFailure && error.code === 'offline') void checkServer();
    throw error;
  });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== onlineManager.isOnline()) void checkServer();
  });
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, () => onlineManager.isOnline());
