import { editLengthMs, videoBeatsMs } from '@svs/edit';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/tappable';
import { DARK, RADIUS, SPACE } from '@/constants/design-tokens';
import { musicOf } from '@/features/sounds';

import { MUSIC_COLOR } from '../lane-looks';
import { BarLabel, barBox, barStyles, barTarget } from './lane-bar';
import { isDrawn } from './scale';
import type { Track } from './track';

const BEAT_PT = 4;

/** The music's row, with a dot on each beat. Without music it offers some. */
export function MusicBar({ track }: { track: Track }) {
  const { desk, edit, scale } = track;
  const music = musicOf(desk.editing.draft);
  const box = barBox(scale, { startMs: 0, endMs: editLengthMs(edit) }, 0);
  const beatsMs = videoBeatsMs(edit, music?.beatsMs ?? []).filter((ms) =>
    isDrawn(scale, { startMs: ms, endMs: ms }),
  );
  const [first = 0, second = Infinity] = music?.beatsMs ?? [];
  const areCrowded = (second - first) * scale.ptPerMs < 2 * BEAT_PT;
  return (
    <Tappable
      aria-label={music ? `Music: ${music.title}` : 'Add music'}
      style={barTarget(box)}
      onPress={() => desk.setFocus({ tray: 'music' })}>
      <View style={[barStyles.bar, { backgroundColor: music ? MUSIC_COLOR : DARK.card }]}>
        {!areCrowded &&
          beatsMs.map((ms) => (
            <View key={ms} style={[styles.beat, { left: ms * scale.ptPerMs - BEAT_PT / 2 }]} />
          ))}
        <BarLabel
          track={track}
          box={box}
          icon={music ? Music : Plus}
          name={music?.title ?? 'Add music'}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  beat: {
    position: 'absolute',
    bottom: SPACE.hair,
    width: BEAT_PT,
    height: BEAT_PT,
    borderRadius: RADIUS.round,
    backgroundColor: '#9CC4FF',
  },
});
