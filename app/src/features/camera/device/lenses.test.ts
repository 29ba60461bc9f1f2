import { lensesOf, zoomRangeOf } from './lenses';

const optics = (minZoom, switchZooms, hasUltraWide) => ({
  minZoom,
  maxZoom: 120,
  switchZooms,
  hasUltraWide,
});

test.each([
  ['an iPhone with three lenses', optics(1, [2, 6], true), 2, ['0.5×', '1×', '3×']],
  ['an iPhone with a wide and a long lens', optics(1, [2], false), 1, ['1×', '2×']],
  ['an Android phone with an ultra-wide', optics(0.6, [], false), 1, ['0.6×', '1×']],
  ['a phone with one lens', optics(1, [], false), 1, []],
])('%s opens on its main lens and offers the others', (_name, device, normal, labels) => {
  expect(zoomRangeOf(device)).toEqual({ least: device.minZoom, normal, most: normal * 10 });
  expect(lensesOf(device).map(({ label }) => label)).toEqual(labels);
});
