import type { Edit } from '@svs/edit';
import type { DerivedValue } from 'react-native-reanimated';

import type { Desk } from '../desk';
import type { GripActions } from '../grip';
import type { DragMaker } from './drags';
import type { Scale } from './scale';

/** What the timeline gives each of its tracks. */
export interface Track {
  desk: Desk;
  /** The saved edit, or what it would be if the finger were lifted now. */
  edit: Edit;
  scale: Scale;
  gripFor(make: DragMaker): GripActions;
  snapped: boolean;
  positionMs: DerivedValue<number>;
}
