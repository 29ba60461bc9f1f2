import { laneIsFull, MOST_LANE_ITEMS, type Lane } from '@svs/edit';
import type { LucideIcon } from 'lucide-react-native';

import { showNotice } from '@/components/notice';

import type { Desk } from '../desk';
import { LANE_LOOKS } from '../lane-looks';

export interface Tool {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** Runs an action that adds to a lane, or says that the lane is full. */
export const ifRoomIn = (desk: Desk, lane: Lane, add: () => void) => () => {
  if (!laneIsFull(desk.editing.draft.edit, lane)) add();
  else showNotice(`A video can have up to ${MOST_LANE_ITEMS} ${LANE_LOOKS[lane].noun}.`);
};
