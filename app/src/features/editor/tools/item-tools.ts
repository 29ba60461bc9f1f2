import {
  addLaneItem,
  editLengthMs,
  moveLaneItem,
  removeLaneItem,
  resizeLaneItem,
  segmentSpans,
  type Edit,
  type Stretch,
} from '@svs/edit';
import Copy from 'lucide-react-native/icons/copy';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { clipIndexAtPlayhead, type Desk } from '../desk';
import type { Focus, ItemSelection } from '../focus';
import { barStretch } from '../timeline/lane-rows';
import { ifRoomIn, type Tool } from './tool';

export function itemTools(desk: Desk, selection: ItemSelection): Tool[] {
  const { editing, setFocus } = desk;
  const { edit } = editing.draft;
  const { lane, index } = selection;
  const item = edit[lane][index]!;
  const videoMs = editLengthMs(edit);
  const open = (tool: Focus) => () => setFocus({ ...tool, selection, keepsSelection: true });

  const cover = ({ startMs, endMs }: Stretch) => {
    const resize = (from: Edit, edge: 'start' | 'end', toMs: number) =>
      resizeLaneItem(from, lane, index, edge, toMs);
    // Opening it out first keeps either end from blocking the other.
    editing.apply((saved) =>
      resize(resize(resize(saved, 'end', videoMs), 'start', startMs), 'end', endMs),
    );
  };
  const duplicate = () => {
    const copyIndex = edit[lane].length;
    const { endMs } = barStretch(item, videoMs, editing.draft);
    editing.apply((saved) => moveLaneItem(addLaneItem(saved, lane, item), lane, copyIndex, endMs));
    setFocus({ selection: { ...selection, index: copyIndex } });
  };
  const remove = () => {
    editing.apply((saved) => removeLaneItem(saved, lane, index));
    setFocus({});
  };

  const isSound = 'atMs' in item;
  const tools: (Tool | false)[] = [
    lane === 'effects' && { label: 'Change', icon: Sparkles, onPress: open({ tray: 'effect' }) },
    'kind' in item &&
      item.kind === 'text' && {
        label: 'Edit text',
        icon: Pencil,
        onPress: open({ cover: 'text' }),
      },
    isSound && { label: 'Volume', icon: Volume2, onPress: open({ tray: 'volume' }) },
    { label: 'Delete', icon: Trash2, onPress: remove },
    !isSound && {
      label: 'This clip',
      icon: RectangleHorizontal,
      onPress: () => cover(segmentSpans(edit)[clipIndexAtPlayhead(editing)]!),
    },
    !isSound && {
      label: 'Whole video',
      icon: MoveHorizontal,
      onPress: () => cover({ startMs: 0, endMs: videoMs }),
    },
    { label: 'Duplicate', icon: Copy, onPress: ifRoomIn(desk, lane, duplicate) },
  ];
  return tools.filter((tool) => tool !== false);
}
