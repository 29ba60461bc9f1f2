import { segmentIndexOf } from '@svs/edit';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/features/drafts';

import { choose, flipFacing, stepThrough, useCameraChoices } from './camera-choices';
import { PictureGestures } from './controls/picture-gestures';
import { ThirdsGrid } from './controls/thirds-grid';
import type { CameraRig } from './device/use-camera-rig';
import { Viewfinder } from './device/viewfinder';
import { useFilterChoices } from './looks/filter-choices';
import { FilterName } from './looks/filter-name';
import { SegmentFrame } from './strip/segment-frame';

const GHOST_SIDE_PX = 640;

interface LivePictureProps {
  rig: CameraRig;
  draft: Draft;
  retakeId: string | null;
  rolling: boolean;
  locked: boolean;
}

/** The viewfinder, the aids for framing that lie over it, and the gestures that it takes. */
export function LivePicture({ rig, draft, retakeId, rolling, locked }: LivePictureProps) {
  const { grid, ghost, filterId } = useCameraChoices();
  const filterIds = useFilterChoices().map(({ id }) => id);
  const { segments } = draft.edit;
  const comesAfter =
    segments[(retakeId ? segmentIndexOf(draft.edit, retakeId) : segments.length) - 1];
  return (
    <>
      <Viewfinder key={rig.session} {...rig.viewfinder} />
      {ghost && comesAfter && !rolling && (
        <View testID="ghost-frame" style={styles.ghost}>
          <SegmentFrame
            segment={comesAfter}
            facts={draft.sources[comesAfter.uri]}
            edge="last"
            longestSidePx={GHOST_SIDE_PX}
          />
        </View>
      )}
      {grid && <ThirdsGrid />}
      <PictureGestures
        abilities={rig.abilities}
        zoom={rig.viewfinder.zoom}
        locked={locked}
        onFocus={rig.focusAt}
        onFlip={flipFacing}
        onSwipe={(steps) => choose({ filterId: stepThrough(filterIds, filterId, steps) })}
      />
      <FilterName />
    </>
  );
}

const styles = StyleSheet.create({
  ghost: { ...StyleSheet.absoluteFill, opacity: 0.35, pointerEvents: 'none' },
});
