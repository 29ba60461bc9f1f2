import { applyStyle, EDIT_STYLES, segmentSpans, wearsStyle, type EditStyle } from '@svs/edit';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { DARK, RADIUS, SPACE } from '@/constants/design-tokens';
import { EditStill } from '@/features/preview';

import { clipIndexAtPlayhead } from '../desk';
import type { Editing } from '../editing';
import { PanelNote } from './panel-parts';

const STILL_PT = 72;

export function StylesPanel({ editing }: { editing: Editing }) {
  const { draft, player } = editing;
  // The middle of a clip is clear of its transitions.
  const [stillMs] = useState(() => {
    const { startMs, endMs } = segmentSpans(draft.edit)[clipIndexAtPlayhead(editing)]!;
    return (startMs + endMs) / 2;
  });
  const [opened] = useState(draft);
  const choose = (style: EditStyle | null) => {
    editing.apply((edit) => applyStyle(edit, style));
    player.seek(0);
    player.play();
  };
  return (
    <View style={styles.panel}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}>
        {[null, ...EDIT_STYLES].map((style) => {
          const name = style?.name ?? 'None';
          const worn = wearsStyle(draft.edit, style);
          return (
            <Tappable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={worn}
              style={styles.tile}
              onPress={() => choose(style)}>
              <View style={[styles.ring, worn && styles.worn]}>
                <EditStill
                  draft={opened}
                  edit={applyStyle(opened.edit, style)}
                  timeMs={stillMs}
                  width={STILL_PT}
                  style={styles.still}
                />
              </View>
              <AppText variant="caption" tone={worn ? 'text' : 'muted'} numberOfLines={1}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
      <PanelNote>Filter, transitions and effects in one tap</PanelNote>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center', gap: SPACE.sm },
  strip: { flexGrow: 0 },
  tiles: { gap: SPACE.hair, paddingHorizontal: SPACE.md - SPACE.xs },
  tile: { alignItems: 'center', gap: SPACE.hair },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail + 4,
  },
  worn: { borderColor: DARK.accent },
  still: { borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
});
