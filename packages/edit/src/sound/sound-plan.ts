import { songPassages } from '../operations/song-time';
import type { Edit } from '../schema/edit';
import type { PlanContext } from '../sources';
import { editFrameCount, frameTimeMs, segmentSpans } from '../timeline';

/** One of the creator's files, or a sound of the library. */
export type CueSource = { uri: string } | { soundId: string };

/** A stretch of the finished video. The end is exclusive. */
export interface HeardRange {
  startMs: number;
  endMs: number;
}

/** One file playing through one stretch of the video. */
export interface SoundCue extends HeardRange {
  /** Unique in its plan: a segment's id for a clip, else `music`, `music-N`, `effect-N` or `voice-N`. */
  key: string;
  role: 'clip' | 'music' | 'effect' | 'voice';
  source: CueSource;
  /** The position in the file at `startMs`. */
  fileMs: number;
  /** Pitch is kept at any speed. */
  speed: number;
  /** Linear, from 0 to 1, before ducking. */
  volume: number;
}

export interface SoundPlan {
  /** Exactly the picture's length. */
  lengthMs: number;
  /** Only what can be heard: nothing muted, soundless or past the end. */
  cues: SoundCue[];
  /** Where the music is lowered for a voice-over. */
  ducks: HeardRange[];
}

/** The length of each library sound, by id. One that is left out is taken to last to the end. */
export type SoundLengths = Readonly<Record<string, { durationMs: number }>>;

/** A clip's sound starts with its first frame, as its picture does. */
function clipCues(edit: Edit, context: PlanContext): SoundCue[] {
  const spans = segmentSpans(edit);
  return edit.segments.flatMap((segment, index): SoundCue[] => {
    const span = spans[index];
    if (!span || segment.muted || !context.sources[segment.uri]?.hasAudio) return [];
    return [
      {
        key: segment.id,
        role: 'clip',
        source: { uri: segment.uri },
        startMs: frameTimeMs(span.firstFrame),
        endMs: frameTimeMs(span.endFrame),
        fileMs: segment.startMs,
        speed: segment.speed,
        volume: segment.volume * edit.origVol,
      },
    ];
  });
}

function musicSource(edit: Edit): CueSource | null {
  if (edit.soundUri !== null) return { uri: edit.soundUri };
  return edit.soundId === null ? null : { soundId: edit.soundId };
}

/** What an edit sounds like. The preview and the server's mix both follow it. */
export function soundPlan(edit: Edit, context: PlanContext, sounds: SoundLengths): SoundPlan {
  const lengthMs = frameTimeMs(editFrameCount(edit));
  const toFileEnd = (cue: Omit<SoundCue, 'speed' | 'endMs'>, stopFileMs = Infinity): SoundCue => {
    const file = 'uri' in cue.source ? context.sources[cue.source.uri] : sounds[cue.source.soundId];
    const fileEndMs = Math.min(stopFileMs, file?.durationMs ?? Infinity);
    return { ...cue, speed: 1, endMs: cue.startMs + fileEndMs - cue.fileMs };
  };

  const source = musicSource(edit);
  const music = songPassages(edit).flatMap(({ atMs, songMs, lengthMs }, index, passages) => {
    if (!source) return [];
    const key = index === 0 ? 'music' : `music-${index}`;
    const cue = { key, source, startMs: atMs, fileMs: songMs, volume: edit.musicVol };
    const runsOn = index === passages.length - 1 && edit.musicEndMs === undefined;
    return [toFileEnd({ ...cue, role: 'music' }, runsOn ? Infinity : songMs + lengthMs)];
  });
  const effects = edit.soundEffects.map(({ soundId, atMs, startMs = 0, endMs, volume }, index) =>
    toFileEnd(
      {
        key: `effect-${index}`,
        role: 'effect',
        source: { soundId },
        startMs: atMs,
        fileMs: startMs,
        volume,
      },
      endMs,
    ),
  );
  const voices = edit.voiceOvers.map(({ uri, atMs, startMs, endMs, volume }, index) =>
    toFileEnd(
      {
        key: `voice-${index}`,
        role: 'voice',
        source: { uri },
        startMs: atMs,
        fileMs: startMs,
        volume,
      },
      endMs,
    ),
  );

  const cues = [...clipCues(edit, context), ...music, ...effects, ...voices]
    .map((cue) => ({ ...cue, endMs: Math.min(cue.endMs, lengthMs) }))
    .filter((cue) => cue.volume > 0 && cue.endMs > cue.startMs);
  const ducks = cues
    .filter((cue) => edit.duckMusic && cue.role === 'voice')
    .map(({ startMs, endMs }) => ({ startMs, endMs }));
  return { lengthMs, cues, ducks };
}

/** Every library sound that an edit names, once each. */
export function soundIdsOf(edit: Edit): string[] {
  const music = musicSource(edit);
  const ids = edit.soundEffects.map((effect) => effect.soundId);
  return [...new Set(music && 'soundId' in music ? [music.soundId, ...ids] : ids)];
}
