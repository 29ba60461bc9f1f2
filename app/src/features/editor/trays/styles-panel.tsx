import { applyStyle, EDIT_STYLES, segmentSpans, wearsStyle, type EditStyle } from '@svs/edit';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/design-tokens';
import { LookTile } from '@/features/looks/look-tile';

import { clipIndexAtPlayhead } from '../desk';
import type { Editing } from '../editing';
import { PanelNote } from './panel-parts';

const STRIP_PT = 136;

export function StylesPanel({ editing }: { editing: Editing }) {
  const { draft, player } = editing;
  // The tiles stay as they opened, at the middle of a clip, which is clear of its transitions.
  const [opened] = useState(() => {
    const { startMs, endMs } = segmentSpans(draft.edit)[clipIndexAtPlayhead(editing)]!;
    return { draft, timeMs: (startMs + endMs) / 2 };
  });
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
        aria-label="Styles"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}>
        {[null, ...EDIT_STYLES].map((style) => (
          <LookTile
            key={style?.id ?? 'none'}
            name={style?.name ?? 'None'}
            label={style?.name ?? 'None'}
            chosen={wearsStyle(draft.edit, style)}
            followsBeat={false}
            isNear
            draft={opened.draft}
            sceneOf={() => ({ edit: applyStyle(opened.draft.edit, style), timeMs: opened.timeMs })}
            onPress={() => choose(style)}
          />
        ))}
      </ScrollView>
      <PanelNote>A filter, transitions and effects in one tap</PanelNote>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center', gap: SPACE.sm, paddingBottom: SPACE.sm },
  strip: { flexGrow: 0, height: STRIP_PT },
  tiles: { paddingHorizontal: SPACE.md - SPACE.xs },
});
