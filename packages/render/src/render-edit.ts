import {
  editFrameCount,
  editProblem,
  frameTimeMs,
  nearestFrame,
  soundIdsOf,
  soundPlan,
} from '@svs/edit';
import { setMaxListeners } from 'node:events';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';

import path from 'node:path';

import { openFootage } from './decode/footage';
import { drawFrames } from './draw-frames';
import { startEncoder } from './encode/encoder';
import { COVER_FILE } from './encode/renditions';
import { openCompositor } from './kernels';
import { mixSound } from './mix/mix-sound';
import { openSources, planContextOf } from './probe/open-sources';
import type { RenderJob, RenderResult } from './render-job';
import { RenderRefusal } from './render-refusal';

interface Workplace {
  /** On the same disk as the results, so that moving them there is instant. */
  scratchDir: string;
  signal: AbortSignal;
}

function checkJob({ edit, sounds }: RenderJob): void {
  const problem = editProblem(edit);
  if (problem) throw new RenderRefusal(problem);
  const unknown = soundIdsOf(edit).find((id) => !Object.hasOwn(sounds, id));
  if (unknown) throw new RenderRefusal(`There is no sound called ${JSON.stringify(unknown)}.`);
}

async function renderInto(job: RenderJob, place: Workplace): Promise<void> {
  const { edit, sounds, coverMs = 0 } = job;
  const [sources, compositor] = await Promise.all([
    openSources(edit, job.files, place.signal),
    openCompositor(edit),
  ]);
  const song = edit.soundUri === null && edit.soundId !== null ? sounds[edit.soundId] : undefined;
  const context = planContextOf(sources, song?.beatsMs);
  const coverFrame = Math.max(0, Math.min(nearestFrame(coverMs), editFrameCount(edit) - 1));
  const encoder = startEncoder(place.scratchDir, coverFrame, place.signal);
  const footage = await openFootage(edit, context, sources, place.signal);
  try {
    await Promise.all([
      mixSound(soundPlan(edit, context, sounds), sources, sounds, place).then(encoder.addSound),
      drawFrames(job, context, { footage, compositor, encoder }),
    ]);
    await encoder.finish();
  } finally {
    footage.close();
    compositor.dispose();
  }
}

/** Renders an edit to three renditions and a cover. A render that fails writes none of them. */
export async function renderEdit(job: RenderJob): Promise<RenderResult> {
  checkJob(job);
  job.signal?.throwIfAborted();
  await mkdir(job.outDir, { recursive: true });
  const scratchDir = await mkdtemp(path.resolve(job.outDir, '.rendering-'));
  const over = new AbortController();
  const abort = () => over.abort(job.signal?.reason);
  job.signal?.addEventListener('abort', abort);
  if (job.signal?.aborted) abort();
  setMaxListeners(0, over.signal);

  const publish = async (name: string) => {
    await rename(path.join(scratchDir, name), path.join(job.outDir, name));
    return path.join(job.outDir, name);
  };
  try {
    await renderInto(job, { scratchDir, signal: over.signal });
    const frameCount = editFrameCount(job.edit);
    const result = {
      frameCount,
      durationMs: Math.round(frameTimeMs(frameCount)),
      renditions: {
        p720: await publish('p720.mp4'),
        p540: await publish('p540.mp4'),
        p360: await publish('p360.mp4'),
      },
      cover: await publish(COVER_FILE),
    };
    job.onProgress?.(1);
    return result;
  } finally {
    job.signal?.removeEventListener('abort', abort);
    over.abort();
    await rm(scratchDir, { recursive: true, force: true, maxRetries: 3 });
  }
}
