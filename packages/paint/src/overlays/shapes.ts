import type { PaintStyle, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import type { ShapeOverlay, StickerShape } from '@svs/edit';

import { recorded, type OverlaySkia, type Sprite } from './sprite';

/** An SVG path in a box 100 wide. Every shape is stroked, which rounds a filled one's corners. */
export interface ShapeDrawing {
  path: string;
  height: number;
  filled: boolean;
  strokeWidth: number;
}

const solid = (path: string, height = 100) => ({ path, height, filled: true, strokeWidth: 6 });
const line = (path: string, strokeWidth: number, height = 100) => ({
  path,
  height,
  filled: false,
  strokeWidth,
});

function starPath(points: number, innerRadius: number, centreY: number): string {
  const corners = Array.from({ length: points * 2 }, (_, index) => {
    const radius = index % 2 === 0 ? 46 : innerRadius;
    const angle = (index * Math.PI) / points;
    return `${(50 + radius * Math.sin(angle)).toFixed(1)} ${(centreY - radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

const CIRCLE = 'M50 5A45 45 0 0 1 50 95A45 45 0 0 1 50 5Z';

export const SHAPE_DRAWINGS: Record<StickerShape, ShapeDrawing> = {
  heart: solid(
    'M50 88C22 68 5 53 5 33C5 19 16 10 28 10C38 10 46 16 50 25C54 16 62 10 72 10C84 10 95 19 95 33C95 53 78 68 50 88Z',
  ),
  star: solid(starPath(5, 21, 54)),
  sparkle: solid('M50 5Q55 45 95 50Q55 55 50 95Q45 55 5 50Q45 45 50 5Z'),
  burst: solid(starPath(12, 34, 50)),
  bolt: solid('M60 5L20 56H46L40 95L80 42H54Z'),
  bubble: solid('M23 6H77Q95 6 95 24V46Q95 64 77 64H44L24 80V64H23Q5 64 5 46V24Q5 6 23 6Z', 86),
  arrow: solid('M5 24H60V6L95 33L60 60V42H5Z', 66),
  swoop: line('M8 72C14 36 44 18 90 24M72 7L91 24L69 38', 7, 80),
  ring: line(CIRCLE, 6),
  frame: line('M15 5H85Q95 5 95 15V85Q95 95 85 95H15Q5 95 5 85V15Q5 5 15 5Z', 5),
  underline: line('M5 13Q50 3 95 8Q55 10 26 22Q52 16 76 19', 4, 28),
  tick: line('M10 46L36 72L90 12', 15, 84),
  cross: line('M14 14L86 86M86 14L14 86', 15),
  pin: solid(
    'M50 95C30 70 18 54 18 37A32 32 0 0 1 82 37C82 54 70 70 50 95ZM50 22A15 15 0 0 0 50 52A15 15 0 0 0 50 22Z',
  ),
  disc: solid(CIRCLE),
  bar: solid('M4 4H96V22H4Z', 26),
};

/** Frame pixels for each unit of a drawing. */
const SHAPE_SCALE = 2.2;
const FILL: PaintStyle = 0;
const STROKE: PaintStyle = 1;
const ROUND_JOIN: StrokeJoin = 1;
const ROUND_CAP: StrokeCap = 1;

export function shapeSprite(Skia: OverlaySkia, { shape, color }: ShapeOverlay): Sprite {
  const drawing = SHAPE_DRAWINGS[shape];
  const reach = { width: 100 * SHAPE_SCALE, height: drawing.height * SHAPE_SCALE, bleed: 2 };
  const picture = recorded(Skia, reach, (canvas, own) => {
    const path = Skia.Path.MakeFromSVGString(drawing.path);
    if (!path) throw new Error(`The path of the ${shape} sticker is not valid.`);
    const paint = own(Skia.Paint());
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(drawing.strokeWidth);
    paint.setStrokeJoin(ROUND_JOIN);
    paint.setStrokeCap(ROUND_CAP);
    canvas.scale(SHAPE_SCALE, SHAPE_SCALE);
    canvas.translate(-50, -drawing.height / 2);
    for (const style of drawing.filled ? [FILL, STROKE] : [STROKE]) {
      paint.setStyle(style);
      canvas.drawPath(path, paint);
    }
    own(path);
  });
  return {
    ...reach,
    draw: (canvas) => canvas.drawPicture(picture),
    dispose: () => picture.dispose(),
  };
}
