import { patchLaneItem, patchSegment } from '@svs/edit';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { Button } from '@/components/button';

import { EditSlider } from '../edit-slider';
import type { Editing } from '../editing';
import type { ItemSelection } from '../focus';
import { ApplyToAll, PanelBody, PanelNote, PanelRow, type ClipPanelProps } from './panel-parts';

export function ClipVolumePanel({ editing, clip: { id, uri, volume, muted } }: ClipPanelProps) {
  return (
    <PanelBody>
      <EditSlider
        editing={editing}
        label="Volume"
        value={muted ? 0 : volume}
        changeTo={(moved) => (edit) => patchSegment(edit, id, { volume: moved, muted: false })}
      />
      <PanelRow>
        <Button
          pill
          kind="second"
          icon={muted ? Volume2 : VolumeX}
          label={muted ? 'Unmute' : 'Mute'}
          onPress={() => editing.apply((edit) => patchSegment(edit, id, { muted: !muted }))}
        />
        <ApplyToAll editing={editing} patch={{ volume, muted }} />
      </PanelRow>
      {editing.draft.sources[uri]?.hasAudio === false && (
        <PanelNote>This clip has no sound.</PanelNote>
      )}
    </PanelBody>
  );
}

export function SoundVolumePanel({
  editing,
  selection: { lane, index },
}: {
  editing: Editing;
  selection: ItemSelection;
}) {
  if (lane !== 'soundEffects' && lane !== 'voiceOvers') return null;
  return (
    <PanelBody>
      <EditSlider
        editing={editing}
        label="Volume"
        value={editing.draft.edit[lane][index]!.volume}
        changeTo={(volume) => (edit) => patchLaneItem(edit, lane, index, { volume })}
      />
    </PanelBody>
  );
}
