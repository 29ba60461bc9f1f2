import { minutesAndSeconds } from '@/utils/readouts';

/** 65,460 ms reads "1:05.5". */
export function clockWithTenths(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${minutesAndSeconds(tenths * 100)}.${tenths % 10}`;
}

export const speedReadout = (speed: number): string => `${Number(speed.toFixed(2))}×`;
