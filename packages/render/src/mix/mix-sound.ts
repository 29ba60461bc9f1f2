import type { SoundCue, SoundPlan } from '@svs/edit';

import type { Sources } from '../probe/open-sources';
import type { RenderJob } from '../render-job';
import { decodeCues, type SoundFile } from './decode-cues';
import { Mixer } from './mixer';

/** The finished sound of an edit, exactly as long as its picture. */
export async function mixSound(
  plan: SoundPlan,
  sources: Sources,
  library: RenderJob['sounds'],
  tools: { scratchDir: string; signal: AbortSignal },
): Promise<Float32Array> {
  function fileOf({ source }: SoundCue): SoundFile {
    if ('uri' in source) {
      const file = sources.get(source.uri)!;
      return { ...file, sound: file.sound! };
    }
    const { path, durationMs } = library[source.soundId]!;
    // The library makes its own files: one stereo track each.
    const sound = { index: 0, mono: false, endMs: durationMs };
    return { uri: source.soundId, path, name: 'A sound from the library', sound };
  }

  const mixer = new Mixer(plan);
  for await (const [cue, sound] of decodeCues(plan.cues, fileOf, tools)) mixer.add(cue, sound);
  return mixer.finish();
}
