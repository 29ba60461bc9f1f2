import type { Stretch } from '@svs/edit';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { DARK, RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';

import { LANE_BAR_PT, LANE_PITCH_PT, type Scale } from './scale';
import { StickyLabel } from './sticky-label';
import type { Track } from './track';

const NARROWEST_NAMED_PT = 52;
const NARROWEST_BAR_PT = 3;

export const barBox = (
  { xOf, ptPerMs }: Scale,
  { startMs, endMs }: Stretch,
  row: number,
  narrowestPt = NARROWEST_BAR_PT,
) => ({
  left: xOf(startMs),
  top: row * LANE_PITCH_PT + SPACE.hair,
  width: Math.max(narrowestPt, (endMs - startMs) * ptPerMs),
  height: LANE_BAR_PT,
});

type Box = ReturnType<typeof barBox>;

/** A bar is slim, but what takes the touch is as tall as a thumb. */
export const barTarget = ({ left, top, width, height }: Box): ViewStyle => ({
  position: 'absolute',
  left,
  width,
  top: top - (TOUCH_TARGET_PT - height) / 2,
  height: TOUCH_TARGET_PT,
  justifyContent: 'center',
});

interface BarLabelProps {
  track: Track;
  box: Box;
  icon: LucideIcon;
  name: string;
}

export const BarLabel = ({ track, box, icon: Glyph, name }: BarLabelProps) =>
  box.width >= LANE_BAR_PT && (
    <StickyLabel track={track} box={box} style={barStyles.label}>
      <Glyph size={14} color={DARK.text} style={barStyles.icon} />
      {box.width >= NARROWEST_NAMED_PT && (
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={barStyles.name}>
          {name}
        </AppText>
      )}
    </StickyLabel>
  );

export const barStyles = StyleSheet.create({
  bar: { height: LANE_BAR_PT, marginRight: 1, borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
  framed: { marginRight: 0, borderRadius: 0 },
  outlined: { boxShadow: `0 0 0 2px ${DARK.accent}` },
  label: { top: 0, bottom: 0, paddingLeft: SPACE.xs },
  icon: { flexShrink: 0 },
  name: { flexShrink: 1, fontWeight: '600' },
});
