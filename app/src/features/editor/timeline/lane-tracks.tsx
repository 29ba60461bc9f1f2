import { editLengthMs, type Stretch } from '@svs/edit';
import Sticker from 'lucide-react-native/icons/sticker';

import { TOUCH_TARGET_PT } from '@/constants/design-tokens';

import type { ItemSelection } from '../focus';
import { LANE_LOOKS, laneItemName } from '../lane-looks';
import { itemDrag } from './drags';
import { BarLabel, barBox, MovableBar } from './lane-bar';
import { barStretch, fileLengthMs, LANE_ORDER, type LaneRows } from './lane-rows';
import { MusicBar } from './music-bar';
import { isDrawn } from './scale';
import type { Track } from './track';

interface ItemBarProps {
  track: Track;
  place: ItemSelection;
  stretch: Stretch;
  row: number;
  selected: boolean;
}

function ItemBar({ track, place, stretch, row, selected }: ItemBarProps) {
  const { desk, edit, scale } = track;
  const { draft, player } = desk.editing;
  const item = edit[place.lane][place.index]!;
  const name = laneItemName(item, draft);
  const { color, icon } = LANE_LOOKS[place.lane];
  // A sound effect may be over in an instant, and still needs a bar to be dragged by.
  const box = barBox(scale, stretch, row, 'soundId' in item ? TOUCH_TARGET_PT : undefined);
  const select = () => {
    const playheadMs = player.timeMs.get();
    player.pause();
    // A text can be moved on the picture only while it is showing.
    if (playheadMs < stretch.startMs || playheadMs >= stretch.endMs) {
      player.seek((stretch.startMs + stretch.endMs) / 2);
    }
    desk.setFocus({ selection: place });
  };
  return (
    <MovableBar
      track={track}
      name={name}
      color={color}
      box={box}
      stretch={stretch}
      selected={selected}
      dragOf={(edge) => itemDrag(place, fileLengthMs(item, draft), edge)}
      onSelect={select}>
      <BarLabel
        track={track}
        box={box}
        icon={'kind' in item && item.kind !== 'text' ? Sticker : icon}
        name={name}
      />
    </MovableBar>
  );
}

export function LaneTracks({ track, rows }: { track: Track; rows: LaneRows }) {
  const { desk, edit, scale } = track;
  const { selection } = desk.focus;
  const videoMs = editLengthMs(edit);
  const bars = LANE_ORDER.flatMap((lane) =>
    edit[lane].map((item, index) => ({
      place: { kind: 'item', lane, index } as const,
      stretch: barStretch(item, videoMs, desk.editing.draft),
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
