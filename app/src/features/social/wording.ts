import type { UserSummary } from '@svs/api';

import { showNotice } from '@/components/notice';
import { asCallFailure } from '@/utils/call-failure';
import { dayOrTime } from '@/utils/readouts';

const MINUTE_MS = 60_000;

export const atHandle = ({ handle }: UserSummary): string => (handle ? `@${handle}` : 'New user');

/** 12,960 reads "12.9K". It rounds down, so that no count is overstated. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const [unit, letter] = count < 1e6 ? [1e3, 'K'] : [1e6, 'M'];
  const tenths = Math.floor((count * 10) / unit);
  return `${tenths < 1000 ? tenths / 10 : Math.floor(tenths / 10)}${letter}`;
}

export function timeAgo(moment: string): string {
  const minutes = Math.floor((Date.now() - Date.parse(moment)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'now';
  if (hours < 1) return `${minutes}m`;
  if (hours < 24) return `${hours}h`;
  return hours < 7 * 24 ? `${Math.floor(hours / 24)}d` : dayOrTime(new Date(moment));
}

export const showFailure = (error: unknown): void => showNotice(asCallFailure(error).message);
