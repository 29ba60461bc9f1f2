import {
  editLengthMs,
  findFilter,
  findTransition,
  playedLengthMs,
  segmentIndexOf,
  segmentSpans,
  sourceTimeMs,
  type SegmentSpan,
} from '@svs/edit';
import Blend from 'lucide-react-native/icons/blend';
import Plus from 'lucide-react-native/icons/plus';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Tappable } from '@/components/tappable';
import { DARK, RADIUS, SCRIM, SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';
import { tenthsOfSeconds } from '@/utils/readouts';

import { focusClip, focusCut } from '../desk';
import { Filmstrip } from '../filmstrip';
import { HandleFrame } from '../handle-frame';
import { clockWithTenths, speedReadout } from '../time-readout';
import { trimDrag } from './drags';
import { isDrawn } from './scale';
import { StickyLabel } from './sticky-label';
import type { Track } from './track';

const GAP_PT = 2;
/** Beside a narrower clip, a cut's button would take the taps meant for the clip. */
const NARROWEST_BESIDE_BUTTON_PT = 56;

interface ClipProps {
  track: Track;
  index: number;
  span: SegmentSpan;
  selected: boolean;
  height: number;
}

function Clip({ track, index, span, selected, height }: ClipProps) {
  const { desk, edit, scale } = track;
  const clip = edit.segments[index]!;
  const length = tenthsOfSeconds(playedLengthMs(clip));
  const fullPt = playedLengthMs(clip) * scale.ptPerMs;
  const gapPt = selected ? 0 : Math.min(GAP_PT, fullPt / 8);
  const box = {
    left: scale.xOf(span.startMs) + gapPt / 2,
    width: fullPt - gapPt,
  };
  const drawn = {
    startMs: Math.max(clip.startMs, sourceTimeMs(clip, span, scale.drawn.startMs)),
    endMs: Math.min(clip.endMs, sourceTimeMs(clip, span, scale.drawn.endMs)),
  };
  const notes = [
    length,
    clip.speed !== 1 && speedReadout(clip.speed),
    clip.filterId && findFilter(clip.filterId)?.name,
  ];
  return (
    <Tappable
      aria-label={`Clip ${index + 1}, ${length}`}
      accessibilityState={{ selected }}
      style={[styles.clip, box, !selected && styles.rounded]}
      onPress={() => (selected ? desk.setFocus({}) : focusClip(desk, index))}>
      <Filmstrip
        clip={clip}
        height={height}
        facts={desk.editing.draft.sources[clip.uri]}
        originMs={clip.startMs}
        drawn={drawn}
        ptPerSourceMs={scale.ptPerMs / clip.speed}
      />
      {box.width >= NARROWEST_BESIDE_BUTTON_PT && (
        <StickyLabel track={track} box={box} style={styles.notes}>
          {clip.muted && <VolumeX size={11} color={DARK.text} />}
          <AppText variant="tiny" tabular numberOfLines={1} allowFontScaling={false}>
            {notes.filter(Boolean).join(' · ')}
          </AppText>
        </StickyLabel>
      )}
    </Tappable>
  );
}

function CutButton({
  track: { desk, edit },
  index,
  x,
  hasRoom,
}: {
  track: Track;
  index: number;
  x: number;
  hasRoom: boolean;
}) {
  const { id } = edit.transitions[index]!;
  const isPlain = id === 'none';
  const place = [styles.cutTarget, { left: x - TOUCH_TARGET_PT / 2 }];
  // With no room for a button, a chosen transition still leaves a mark.
  if (!hasRoom) {
    return isPlain ? null : (
      <View testID="transition-mark" style={[place, styles.inert]}>
        <View style={[styles.cut, styles.chosenCut, styles.smallCut]}>
          <Blend size={10} color={DARK.onAccent} />
        </View>
      </View>
    );
  }
  return (
    <Tappable
      aria-label={`Transition after clip ${index + 1}: ${findTransition(id)?.name ?? id}`}
      style={place}
      onPress={() => focusCut(desk, index)}>
      <View style={[styles.cut, !isPlain && styles.chosenCut]}>
        {isPlain ? <View style={styles.plainCut} /> : <Blend size={14} color={DARK.onAccent} />}
      </View>
    </Tappable>
  );
}

export function ClipTrack({
  track,
  height,
  hold,
}: {
  track: Track;
  height: number;
  hold: PanGesture;
}) {
  const { desk, edit, scale, gripFor, snapped } = track;
  const { selection } = desk.focus;
  const spans = segmentSpans(edit);
  const selected = selection?.kind === 'clip' ? segmentIndexOf(edit, selection.id) : -1;
  const widthOf = (index: number) => playedLengthMs(edit.segments[index]!) * scale.ptPerMs;
  const allowsButton = (index: number) => widthOf(index) >= NARROWEST_BESIDE_BUTTON_PT;
  const drawnIndexes = [...spans.keys()].filter((index) => isDrawn(scale, spans[index]!));
  const [clip, span] = [edit.segments[selected], spans[selected]];
  return (
    <>
      <GestureDetector gesture={hold}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {drawnIndexes.map((index) => (
            <Clip
              key={edit.segments[index]!.id}
              track={track}
              index={index}
              span={spans[index]!}
              selected={index === selected}
              height={height}
            />
          ))}
        </View>
      </GestureDetector>
      {drawnIndexes
        .filter((index) => index < spans.length - 1 && index !== selected && index + 1 !== selected)
        .map((index) => (
          <CutButton
            key={index}
            track={track}
            index={index}
            x={scale.xOf(spans[index]!.endMs)}
            hasRoom={allowsButton(index) && allowsButton(index + 1)}
          />
        ))}
      <IconButton
        icon={Plus}
        label="Add clips at the end"
        surface="white"
        size={32}
        style={[
          styles.add,
          {
            left:
              scale.xOf(editLengthMs(edit)) + (selected === spans.length - 1 ? SPACE.xl : SPACE.xs),
          },
        ]}
        onPress={() => desk.setFocus({ cover: 'addClips' })}
      />
      {clip && span && (
        <HandleFrame
          name={`clip ${selected + 1}`}
          box={{ left: scale.xOf(span.startMs), top: 0, width: widthOf(selected), height }}
          readouts={{ start: clockWithTenths(clip.startMs), end: clockWithTenths(clip.endMs) }}
          actionsFor={(edge) => gripFor(trimDrag(selected, edge))}
          snapped={snapped}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    backgroundColor: DARK.raised,
  },
  rounded: { borderRadius: RADIUS.thumbnail },
  notes: {
    bottom: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: SCRIM.heavy,
  },
  cutTarget: {
    position: 'absolute',
    top: 0,
    height: TOUCH_TARGET_PT,
    width: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cut: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: DARK.text,
    boxShadow: '0 1px 4px rgba(0,0,0,0.5)',
  },
  inert: { pointerEvents: 'none' },
  smallCut: { width: 14, height: 14, borderRadius: 4 },
  chosenCut: { backgroundColor: DARK.accent },
  plainCut: { width: 2, height: 10, borderRadius: 1, backgroundColor: DARK.ground },
  add: { position: 'absolute', top: 0, bottom: 0 },
});
