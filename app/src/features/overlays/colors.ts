/** Offered for texts and shapes, with the names that a screen reader says. */
export const OVERLAY_COLORS = {
  '#FFFFFF': 'White',
  '#111111': 'Black',
  '#FF4245': 'Red',
  '#FF8A1F': 'Saffron',
  '#FFD60A': 'Yellow',
  '#30D158': 'Green',
  '#0B7A55': 'Emerald',
  '#40D8E0': 'Turquoise',
  '#0A6CFF': 'Blue',
  '#7A4DFF': 'Violet',
  '#FF2D95': 'Pink',
  '#FFC2D4': 'Blush',
  '#F5E6C8': 'Cream',
  '#8A1538': 'Maroon',
};

export function colorAfter(color: string): string {
  const colors = Object.keys(OVERLAY_COLORS);
  return colors[(colors.indexOf(color) + 1) % colors.length]!;
}
