import type { StickerShape } from '@svs/edit';
import { SHAPE_DRAWINGS } from '@svs/paint';
import Svg, { Path } from 'react-native-svg';

interface ShapeGlyphProps {
  shape: StickerShape;
  color: string;
  size: number;
}

export function ShapeGlyph({ shape, color, size }: ShapeGlyphProps) {
  const { path, height, filled, strokeWidth } = SHAPE_DRAWINGS[shape];
  return (
    <Svg width={size} height={size} viewBox={`0 0 100 ${height}`}>
      <Path
        d={path}
        fill={filled ? color : 'none'}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
