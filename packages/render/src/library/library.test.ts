import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { makeClip, makeSound, peakOf, probeFile, readLoudness, runFfmpeg } from '../../testing';
import { afterAll, describe, expect, it } from 'vitest';

import { builtInSound, builtInSounds, prepareSound } from '.';
import { findBeats } from './find-beats';
import { ANALYSIS_RATE, ONSET_STEP_MS, onsetStrengths } from './onsets';

const folder = mkdtempSync(path.join(tmpdir(), 'svs-library-'));
afterAll(() => rmSync(folder, { recursive: true }));

const at = (name: string) => path.join(folder, name);
const ofKind = (kind: string) => builtInSounds().filter((sound) => sound.kind === kind);

async function monoOf(...input: string[]) {
  const bytes = await runFfmpeg(input, ['-ac', '1', '-ar', `${ANALYSIS_RATE}`, '-f', 'f32le', '-']);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** A drum on each of these times. */
function drumsAt(beatsMs: number[]) {
  const samples = new Float32Array(((beatsMs.at(-1) + 1000) * ANALYSIS_RATE) / 1000);
  for (const ms of beatsMs) {
    for (let i = 0; i < 1500; i++) {
      samples[(ms * ANALYSIS_RATE) / 1000 + i] = Math.sin(i / 20) * Math.exp(-i / 300);
    }
  }
  return samples;
}

const shareFound = (wanted: number[], found: number[]) =>
  wanted.filter((ms) => found.some((other) => Math.abs(other - ms) <= 33)).length / wanted.length;

describe('the built-in library', () => {
  it('has a file for each sound and no other, under distinct ids', () => {
    expect(ofKind('music').length).toBeGreaterThanOrEqual(16);
    expect(ofKind('effect').length).toBeGreaterThanOrEqual(30);
    const files = readdirSync(path.dirname(builtInSounds()[0].path)).filter((name) =>
      name.endsWith('.m4a'),
    );
    expect(files.sort()).toEqual(
      builtInSounds()
        .map(({ id }) => `${id}.m4a`)
        .sort(),
    );
  });

  it.each(ofKind('music'))(
    '$id lasts a minute, and its drums fall on its beat grid',
    async (sound) => {
      const samples = await monoOf('-i', sound.path);
      expect(sound.durationMs).toBeGreaterThanOrEqual(60_000);
      expect(Math.abs((samples.length * 1000) / ANALYSIS_RATE - sound.durationMs)).toBeLessThan(30);
      const onsets = await onsetStrengths(samples);
      const strengthAt = (lagMs: number) =>
        sound.beatsMs
          .slice(1)
          .reduce((sum, ms) => sum + onsets[Math.round((ms + lagMs) / ONSET_STEP_MS)], 0);
      const lags = Array.from({ length: 41 }, (_, step) => (step - 20) * ONSET_STEP_MS);
      const strongest = lags.reduce((best, lag) =>
        strengthAt(lag) > strengthAt(best) ? lag : best,
      );
      expect(Math.abs(strongest)).toBeLessThanOrEqual(20);
    },
  );

  it('has sound effects that start at once and never clip', async () => {
    const effects = ofKind('effect');
    await runFfmpeg(
      ...effects.map((effect) => ['-i', effect.path]),
      ...effects.map(({ id }, input) => ['-map', `${input}`, '-f', 'f32le', at(id)]),
    );
    for (const { id } of effects) {
      const samples = new Float32Array(new Uint8Array(readFileSync(at(id))).buffer);
      expect(peakOf(samples), id).toBeLessThan(0.9);
      expect(peakOf(samples.subarray(0, 2 * 48 * 400)), id).toBeGreaterThan(0.005);
    }
  });

  it('matches the copies that the app bundles, so that an offline preview is what is posted', () => {
    const bundled = new URL('../../../../app/assets/sounds/', import.meta.url);
    const manifest = JSON.parse(readFileSync(new URL('manifest.json', bundled), 'utf8'));
    expect(manifest.length).toBeGreaterThan(0);
    for (const copy of manifest) {
      const { path: file, ...facts } = builtInSound(copy.id);
      expect(copy).toEqual(facts);
      expect(readFileSync(new URL(`${copy.id}.m4a`, bundled)).equals(readFileSync(file))).toBe(
        true,
      );
    }
  });
});

describe('finding beats', () => {
  it.each(['chai-break', 'mela-lights', 'paper-boats', 'bonus-level'])(
    'finds those of %s',
    async (id) => {
      const sound = builtInSound(id);
      const { bpm, beatsMs } = await findBeats(await monoOf('-i', sound.path));
      expect(bpm).toBeCloseTo(sound.bpm, 0);
      expect(shareFound(sound.beatsMs, beatsMs)).toBeGreaterThan(0.9);
    },
  );

  it('follows a late start and a drummer who speeds up', async () => {
    const played = Array.from({ length: 60 }, (_, beat) =>
      Math.round(3130 + beat * 620 - beat ** 2 * 0.15),
    );
    const { beatsMs } = await findBeats(drumsAt(played));
    expect(shareFound(played, beatsMs)).toBe(1);
    expect(shareFound(beatsMs, played)).toBe(1);
  });

  it('takes a known tempo', async () => {
    const played = Array.from({ length: 60 }, (_, beat) => beat * 320);
    expect((await findBeats(drumsAt(played), 187)).bpm).toBeCloseTo(187.5, 0);
  });

  it.each(['anoisesrc=d=20:c=pink:seed=1', 'sine=220:d=20', 'sine=220:d=0.2'])(
    'finds none in %s',
    async (source) => {
      expect(await findBeats(await monoOf('-f', 'lavfi', '-i', source))).toEqual({
        bpm: null,
        beatsMs: [],
      });
    },
  );
});

describe("preparing an operator's file", () => {
  const song = builtInSound('runway');

  it.each([
    ['loud.mp3', ['-af', 'volume=7dB', '-ar', '44100']],
    ['quiet.flac', ['-af', 'volume=-20dB', '-ac', '6']],
    ['mono.opus', ['-ac', '1']],
  ])('makes %s into levelled stereo AAC that keeps its beats and tags', async (name, args) => {
    const tags = ['-metadata', 'title=नया गीत', '-metadata', 'artist=A Label'];
    await runFfmpeg(['-t', '12', '-i', song.path], args, tags, at(name));
    const prepared = await prepareSound(at(name), folder, { kind: 'music' });
    expect(prepared).toMatchObject({ title: 'नया गीत', artist: 'A Label' });
    expect(Math.abs(prepared.durationMs - 12_000)).toBeLessThan(50);
    expect(shareFound(prepared.beatsMs, song.beatsMs)).toBe(1);
    expect(prepared.beatsMs.length).toBeGreaterThan(18);
    const { audio } = await probeFile(prepared.path);
    expect(audio).toMatchObject({ codec_name: 'aac', channels: 2, sample_rate: '48000' });
    expect(Math.abs((await readLoudness(prepared.path)) + 15)).toBeLessThan(3);
  });

  it('says why a file is unfit', async () => {
    const reason = (file: string, kind = 'music') =>
      prepareSound(file, folder, { kind }).catch((error) => error.message);
    expect(await reason(await makeClip(at('mute.mp4'), { seconds: 1, sound: null }))).toBe(
      'has no sound.',
    );
    expect(await reason(await makeSound(at('silent.wav'), 'anullsrc', 1))).toBe('is silent.');
    expect(await reason(song.path, 'effect')).toMatch(/too long for a sound effect/);
    expect(await reason(import.meta.filename)).toBe('is not a sound file that can be read.');
  });
});
