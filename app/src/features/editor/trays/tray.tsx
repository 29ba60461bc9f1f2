import { segmentIndexOf, type Lane } from '@svs/edit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { SPACE } from '@/constants/design-tokens';
import { EffectPanel, FilterPanel, TransitionPanel } from '@/features/looks';
import { SoundEffectPanel, SoundPanel, VoiceOverPanel } from '@/features/sounds';

import type { Desk } from '../desk';
import type { TrayName } from '../focus';
import { AdjustPanel } from './adjust-panel';
import { CropPanel } from './crop-panel';
import { ReorderPanel } from './reorder-panel';
import { SpeedPanel } from './speed-panel';
import { StylesPanel } from './styles-panel';
import { PhotoLengthPanel, TrimPanel } from './trim-panel';
import { ClipVolumePanel, SoundVolumePanel } from './volume-panels';

const TITLES: Record<TrayName, string> = {
  styles: 'Styles',
  music: 'Music',
  voiceOver: 'Voice-over',
  soundEffect: 'Sound effects',
  effect: 'Effects',
  transition: 'Transition',
  filter: 'Filters',
  adjust: 'Adjust',
  speed: 'Speed',
  volume: 'Volume',
  crop: 'Crop',
  trim: 'Trim',
  length: 'Length',
  reorder: 'Reorder',
};

const ADDS_TO: Partial<Record<TrayName, Lane>> = {
  voiceOver: 'voiceOvers',
  soundEffect: 'soundEffects',
};

function panelFor(desk: Desk, name: TrayName): ReactNode {
  const { editing, focus, setFocus } = desk;
  const { selection } = focus;
  if (name === 'styles') return <StylesPanel editing={editing} />;
  if (name === 'music') return <SoundPanel editing={editing} />;
  if (name === 'voiceOver') return <VoiceOverPanel editing={editing} />;
  if (name === 'soundEffect') return <SoundEffectPanel editing={editing} />;
  if (name === 'reorder') return <ReorderPanel desk={desk} />;
  if (name === 'effect') {
    const onIndexChange = (index: number | null) =>
      setFocus({
        tray: name,
        keepsSelection: true,
        selection: index === null ? undefined : { kind: 'item', lane: 'effects', index },
      });
    const index = selection?.kind === 'item' ? selection.index : null;
    return <EffectPanel editing={editing} index={index} onIndexChange={onIndexChange} />;
  }
  if (selection?.kind === 'cut') return <TransitionPanel editing={editing} cut={selection.index} />;
  if (selection?.kind === 'item')
    return <SoundVolumePanel editing={editing} selection={selection} />;

  if (selection?.kind !== 'clip') return null;
  const clip = editing.draft.edit.segments.find(({ id }) => id === selection.id);
  if (!clip) return null;
  if (name === 'filter') return <FilterPanel editing={editing} segmentId={clip.id} />;
  const Panel = {
    adjust: AdjustPanel,
    speed: SpeedPanel,
    volume: ClipVolumePanel,
    crop: CropPanel,
    trim: TrimPanel,
    length: PhotoLengthPanel,
    transition: null,
  }[name];
  return Panel && <Panel editing={editing} clip={clip} />;
}

function subjectOf({ editing, focus: { selection, tray } }: Desk): string | null {
  const { edit } = editing.draft;
  if (selection?.kind === 'cut') return `Clips ${selection.index + 1} and ${selection.index + 2}`;
  if (selection?.kind !== 'clip' || tray === 'reorder' || edit.segments.length === 1) return null;
  return `Clip ${segmentIndexOf(edit, selection.id) + 1}`;
}

/** Holds one tool under the preview. Changes are saved as they are made, so Done only closes it. */
export function Tray({ desk, name, height }: { desk: Desk; name: TrayName; height: number }) {
  const { selection, keepsSelection } = desk.focus;
  const close = () => {
    desk.editing.player.pause();
    desk.setFocus(keepsSelection ? { selection } : { shownLane: ADDS_TO[name] });
  };
  return (
    <View testID="tray" style={{ height }}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" numberOfLines={1}>
          {TITLES[name]}
        </AppText>
        <AppText variant="note" tone="muted" numberOfLines={1} style={styles.subject}>
          {subjectOf(desk)}
        </AppText>
        <IconButton icon={Check} label="Done" surface="white" size={32} onPress={close} />
      </View>
      {panelFor(desk, name)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  subject: { flex: 1, paddingTop: SPACE.hair },
});
