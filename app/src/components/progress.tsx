import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADIUS } from '@/constants/design-tokens';
import { usePalette } from '@/hooks/use-palette';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

const announced = ({ fraction, label }: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  }) as const;

export function ProgressBar(progress: ProgressProps) {
  const palette = usePalette();
  return (
    <View {...announced(progress)} style={[styles.track, { backgroundColor: palette.line }]}>
      <View
        style={[
          styles.track,
          { width: `${progress.fraction * 100}%`, backgroundColor: palette.accent },
        ]}
      />
    </View>
  );
}

const RING_STROKE_PT = 3;

export function ProgressCircle({
  size,
  children,
  ...progress
}: PropsWithChildren<ProgressProps & { size: number }>) {
  const palette = usePalette();
  const radius = (size - RING_STROKE_PT) / 2;
  const around = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: RING_STROKE_PT, fill: 'none' };
  return (
    <View {...announced(progress)} style={[styles.circle, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...ring} stroke={palette.line} />
        <Circle
          {...ring}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[around * progress.fraction, around]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADIUS.round },
  circle: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
