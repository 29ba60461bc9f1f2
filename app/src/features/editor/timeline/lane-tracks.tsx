import { editLengthMs, type Stretch } from '@svs/edit';
import Sticker from 'lucide-react-native/icons/sticker';
import { View } from 'react-native';

import { Tappable } from '@/components/tappable';

import type { ItemSelection } from '../focus';
import { Grip } from '../grip';
import { HandleFrame } from '../handle-frame';
import { LANE_LOOKS, laneItemName } from '../lane-looks';
import { clockWithTenths } from '../time-readout';
import { itemDrag } from './drags';
import { BarLabel, barBox, barStyles, barTarget } from './lane-bar';
import { barStretch, LANE_ORDER, type LaneRows } from './lane-rows';
import { MusicBar } from './music-bar';
import { isDrawn, LANE_BAR_PT } from './scale';
import type { Track } from './track';

interface ItemBarProps {
  track: Track;
  place: ItemSelection;
  stretch: Stretch;
  row: number;
  selected: boolean;
}

function ItemBar({ track, place, stretch, row, selected }: ItemBarProps) {
  const { desk, edit, scale, gripFor, snapped } = track;
  const { draft, player } = desk.editing;
  const item = edit[place.lane][place.index]!;
  const name = laneItemName(item, draft);
  const { color, icon } = LANE_LOOKS[place.lane];

  const readouts = { start: clockWithTenths(stretch.startMs), end: clockWithTenths(stretch.endMs) };
  const isResizable = place.lane !== 'soundEffects';
  // A sound effect may be over in an instant, and still needs a bar to be dragged by.
  const box = barBox(scale, stretch, row, isResizable ? undefined : LANE_BAR_PT);
  const bar = (
    <View
      style={[
        barStyles.bar,
        { backgroundColor: color },
        selected && (isResizable ? barStyles.framed : barStyles.outlined),
      ]}>
      <BarLabel
        track={track}
        box={box}
        icon={'kind' in item && item.kind !== 'text' ? Sticker : icon}
        name={name}
      />
    </View>
  );
  const select = () => {
    const playheadMs = player.timeMs.get();
    player.pause();
    // A text can be moved on the picture only while it is showing.
    if (playheadMs < stretch.startMs || playheadMs >= stretch.endMs) {
      player.seek((stretch.startMs + stretch.endMs) / 2);
    }
    desk.setFocus({ selection: place });
  };
  if (!selected) {
    return (
      <Tappable
        aria-label={`${name}, ${readouts.start} to ${readouts.end}`}
        style={barTarget(box)}
        onPress={select}>
        {bar}
      </Tappable>
    );
  }
  return (
    <>
      <Grip
        label={`Move ${name}`}
        readout={readouts.start}
        actions={gripFor(itemDrag(place))}
        style={barTarget(box)}>
        {bar}
      </Grip>
      {isResizable && (
        <HandleFrame
          name={name}
          box={box}
          readouts={readouts}
          actionsFor={(edge) => gripFor(itemDrag(place, edge))}
          snapped={snapped}
        />
      )}
    </>
  );
}

export function LaneTracks({ track, rows }: { track: Track; rows: LaneRows }) {
  const { desk, edit, scale } = track;
  const { selection } = desk.focus;
  const videoMs = editLengthMs(edit);
  const bars = LANE_ORDER.flatMap((lane) =>
    edit[lane].map((item, index) => ({
      place: { kind: 'item', lane, index } as const,
      stretch: barStretch(item, videoMs, desk.editing.draft.sounds),
      row: rows.of[lane][index] ?? 0,
      selected: selection?.kind === 'item' && selection.lane === lane && selection.index === index,
    })),
  );
  return (
    <>
      <MusicBar track={track} />
      {bars
        .filter(({ stretch, selected }) => selected || isDrawn(scale, stretch))
        // The selected one comes last, so that its handles lie over its neighbours.
        .sort((a, b) => Number(a.selected) - Number(b.selected))
        .map((bar) => (
          <ItemBar key={`${bar.place.lane} ${bar.place.index}`} track={track} {...bar} />
        ))}
    </>
  );
}
