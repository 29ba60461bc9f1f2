import { chooseMusic, resizeMusic, withMusicRange, type Edit } from '@svs/edit';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Music from 'lucide-react-native/icons/music';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { Desk } from '../desk';
import type { Tool } from './tool';

/** The song stays where it is, unless it has too little before it to reach the video's start. */
const throughout = (edit: Edit) => withMusicRange(resizeMusic(edit, 'start', 0, Infinity));

export function musicTools({ editing: { apply }, focus: { selection }, setFocus }: Desk): Tool[] {
  const openTray = () => setFocus({ selection, tray: 'music', keepsSelection: true });
  return [
    { label: 'Edit music', icon: Music, onPress: openTray },
    { label: 'Delete', icon: Trash2, onPress: () => apply((edit) => chooseMusic(edit, null)) },
    { label: 'Whole video', icon: MoveHorizontal, onPress: () => apply(throughout) },
  ];
}
