import type { Lens, ZoomRange } from './camera-types';

/** Past this, digital zoom is only blur. */
const MOST_USEFUL_ZOOM = 10;

interface Optics {
  minZoom: number;
  maxZoom: number;
  /** Where a camera made of several lenses changes to the next. Android reports none. */
  switchZooms: readonly number[];
  hasUltraWide: boolean;
}

/** iOS counts zoom from its widest lens, and Android from its main one. */
export function zoomRangeOf({ minZoom, maxZoom, switchZooms, hasUltraWide }: Optics): ZoomRange {
  const countsFromUltraWide = hasUltraWide && minZoom >= 1;
  const normal = Math.max(minZoom, (countsFromUltraWide && switchZooms[0]) || 1);
  return { least: minZoom, normal, most: Math.min(maxZoom, normal * MOST_USEFUL_ZOOM) };
}

/** One chip for each lens, or none where there is nothing to choose. */
export function lensesOf(optics: Optics): Lens[] {
  const { least, normal, most } = zoomRangeOf(optics);
  const longer = optics.switchZooms.filter((zoom) => zoom > normal && zoom <= most);
  const zooms = [...(least < normal * 0.9 ? [least] : []), normal, ...longer];
  if (zooms.length < 2) return [];
  return zooms.map((zoom) => ({ zoom, label: `${Math.round((zoom / normal) * 10) / 10}×` }));
}
