import { within, type Edge } from '@svs/edit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { DARK, RADIUS, TOUCH_TARGET_PT } from '@/constants/design-tokens';

import { Grip, type GripActions } from './grip';

export const HANDLE_PT = 16;
const BORDER_PT = 2;
/** At most. A handle's target lies mainly outside the frame, to leave a thumb room between the two. */
const TARGET_INSIDE_PT = 10;

interface HandleFrameProps {
  /** Of the thing in the frame, for screen readers. */
  name: string;
  box: { left: number; top: number; width: number; height: number };
  readouts: Record<Edge, string>;
  actionsFor: (edge: Edge) => GripActions;
  /** An edge has settled on a cut or a beat. */
  snapped?: boolean;
}

/** The red frame around what is selected, with a handle at each end. */
export function HandleFrame({ name, box, readouts, actionsFor, snapped }: HandleFrameProps) {
  const [color, ink] = snapped ? [DARK.text, DARK.ground] : [DARK.accent, DARK.onAccent];
  const targetHeight = Math.max(box.height, TOUCH_TARGET_PT);
  const target = { top: box.top - (targetHeight - box.height) / 2, height: targetHeight };
  const insidePt = within((box.width - TOUCH_TARGET_PT) / 2, 0, TARGET_INSIDE_PT);
  const handle = { height: box.height, backgroundColor: color };
  return (
    <>
      <View style={[styles.frame, box, { borderColor: color }]} />
      <Grip
        label={`Start of ${name}`}
        readout={readouts.start}
        actions={actionsFor('start')}
        style={[styles.target, target, { left: box.left + insidePt - TOUCH_TARGET_PT }]}>
        <View style={[styles.handle, styles.start, handle, { right: insidePt }]}>
          <ChevronLeft size={HANDLE_PT} strokeWidth={3} color={ink} />
        </View>
      </Grip>
      <Grip
        label={`End of ${name}`}
        readout={readouts.end}
        actions={actionsFor('end')}
        style={[styles.target, target, { left: box.left + box.width - insidePt }]}>
        <View style={[styles.handle, styles.end, handle, { left: insidePt }]}>
          <ChevronRight size={HANDLE_PT} strokeWidth={3} color={ink} />
        </View>
      </Grip>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderTopWidth: BORDER_PT,
    borderBottomWidth: BORDER_PT,
    pointerEvents: 'none',
  },
  target: { position: 'absolute', width: TOUCH_TARGET_PT, justifyContent: 'center' },
  handle: { position: 'absolute', width: HANDLE_PT, justifyContent: 'center' },
  start: { borderTopLeftRadius: RADIUS.thumbnail, borderBottomLeftRadius: RADIUS.thumbnail },
  end: { borderTopRightRadius: RADIUS.thumbnail, borderBottomRightRadius: RADIUS.thumbnail },
});
