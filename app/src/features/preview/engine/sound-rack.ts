import { cueGain, type SoundCue } from '@svs/edit';

import { Follower } from '../players/follower';
import { openSoundPlayer, type SoundPlayer } from '../players/sound-player';
import { lapsAhead, type Playhead } from './playhead';
import type { Scene } from './scene';

const OPEN_AHEAD_MS = 1500;
/** More than can be told apart by ear, and fewer than any phone's limit on players. */
const MOST_PLAYERS = 10;
/** A sound effect is over before a change of speed could help it. */
const NUDGE_SHARES = { music: 0.04, voice: 0.06, effect: 0, clip: 0 };

interface Voice {
  player: SoundPlayer;
  follower: Follower;
  role: SoundCue['role'];
}

/** Plays the music, voice-overs and sound effects. A clip's own sound comes from its deck. */
export class SoundRack {
  private readonly voices = new Map<string, Voice>();

  follow(scene: Scene, playhead: Playhead, { now, muted }: { now: number; muted: boolean }): void {
    const idle = new Set(this.voices.keys());
    let count = 0;
    for (const { lap, nowMs, fromMs } of muted ? [] : lapsAhead(playhead)) {
      const untilMs = Math.min(playhead.run.endMs, nowMs + OPEN_AHEAD_MS);
      const cues = scene.sound.cues
        .filter((cue) => cue.role !== 'clip' && cue.endMs > fromMs)
        .filter((cue) => Math.max(cue.startMs, fromMs) < untilMs)
        .sort((one, other) => one.startMs - other.startMs);
      for (const cue of cues) {
        const uri = 'uri' in cue.source ? cue.source.uri : scene.sounds[cue.source.soundId]?.uri;
        if (uri === undefined || ++count > MOST_PLAYERS) continue;
        const key = `${cue.key} ${lap} ${uri}`;
        idle.delete(key);
        const heardFromMs = Math.max(cue.startMs, fromMs);
        this.voiceFor(key, uri, cue.role).follower.follow(
          {
            fileMs: cue.fileMs + heardFromMs - cue.startMs,
            speed: playhead.moving && nowMs >= heardFromMs ? 1 : 0,
            gain: cueGain(scene.sound, cue, heardFromMs),
          },
          now,
        );
      }
    }
    for (const key of idle) this.release(key);
  }

  /** Whether every sound has opened and stands at its cue, or never will. */
  isOnCue(): boolean {
    return [...this.voices.values()].every(
      ({ player, follower }) => player.fault() !== null || follower.isOnCue(),
    );
  }

  hasFault(): boolean {
    return [...this.voices.values()].some(({ player }) => player.fault() !== null);
  }

  /** How far the music is ahead of the clock, or null if none is running. */
  musicDriftMs(): number | null {
    const music = [...this.voices.values()].filter(({ role }) => role === 'music');
    return music.map(({ follower }) => follower.driftMs()).find((ms) => ms !== null) ?? null;
  }

  stop(): void {
    for (const { follower } of this.voices.values()) follower.stop();
  }

  close(): void {
    for (const key of this.voices.keys()) this.release(key);
  }

  private voiceFor(key: string, uri: string, role: Voice['role']): Voice {
    let voice = this.voices.get(key);
    if (!voice) {
      const player = openSoundPlayer(uri);
      voice = { player, follower: new Follower(player, NUDGE_SHARES[role]), role };
      this.voices.set(key, voice);
    }
    return voice;
  }

  private release(key: string): void {
    this.voices.get(key)?.player.close();
    this.voices.delete(key);
  }
}
