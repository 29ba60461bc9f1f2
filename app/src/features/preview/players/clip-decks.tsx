import { createVideoPlayer, VideoView } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';

import { fileStore } from '@/features/media';

import { SkiaFeed } from '../skia-video/skia-feed';
import {
  CLIP_NUDGE_SHARE,
  PLAIN,
  WAITING,
  type Deck,
  type DeckSignals,
  type Footage,
} from './deck';
import { Follower, type Cue } from './follower';
import { VideoTransport } from './video-transport';

/** Each deck holds two decoders, and a cheap phone has few. */
const DECK_COUNT = 2;
/** The file is on the phone, so there is no call for Android's 20 s of buffer. */
const BUFFER_SECONDS = 2;
/** How often a plain player that may not run is moved on instead. */
const STEP_MS = 200;

/** expo-video plays the sound, and the picture when it must. Skia's own decoder feeds the looks. */
class PhoneDeck implements Deck {
  private readonly player = createVideoPlayer(null);
  private clip: { transport: VideoTransport; follower: Follower; feed: SkiaFeed } | null = null;

  constructor() {
    this.player.preservesPitch = true;
    // Any other mode takes Android's audio focus from the other deck and from the music.
    this.player.audioMixingMode = 'mixWithOthers';
    this.player.bufferOptions = { preferredForwardBufferDuration: BUFFER_SECONDS };
  }

  load(uri: string): void {
    this.unload();
    const url = fileStore.urlOf(uri);
    const transport = new VideoTransport(this.player, url);
    const follower = new Follower(transport, CLIP_NUDGE_SHARE);
    this.clip = { transport, follower, feed: new SkiaFeed(uri, url) };
  }

  follow(cue: Cue, { now, muted }: { now: number; muted: boolean }): void {
    if (!this.clip) return;
    this.clip.feed.follow(cue, now);
    // Starting an expo-video player on iOS resets the audio session, which ends a voice-over.
    const mustStand = muted && cue.speed > 0 && Platform.OS === 'ios';
    const stepMs = Math.floor(cue.fileMs / STEP_MS) * STEP_MS;
    this.clip.follower.follow(mustStand ? { fileMs: stepMs, speed: 0, gain: 0 } : cue, now);
  }

  stop(): void {
    this.clip?.follower.stop();
    this.clip?.feed.stop();
  }

  driftMs(): number | null {
    return this.clip?.follower.driftMs() ?? null;
  }

  isOnCue(): boolean {
    if (!this.clip || this.clip.transport.fault()) return true;
    return this.clip.follower.isOnCue() && !this.clip.feed.isWaiting();
  }

  footage(): Footage {
    if (!this.clip) return WAITING;
    const { transport, follower, feed } = this.clip;
    const fault = transport.fault();
    if (fault) return { state: 'failed', fault };
    const footage = feed.footage();
    if (footage.state === 'ready') return footage;
    // Until Skia has given this run its first frame, the plain player spares the editor a blank.
    const showsPlain = footage.state === 'plain' || !feed.isProven();
    return showsPlain && follower.isOnCue() ? PLAIN : WAITING;
  }

  readonly View = () => (
    <VideoView
      player={this.player}
      contentFit="fill"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface can be neither turned nor faded.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );

  private unload(): void {
    this.stop();
    this.clip?.transport.end();
    this.clip?.feed.close();
    this.clip = null;
  }

  close(): void {
    this.unload();
    this.player.release();
  }
}

/** The engine polls these, so they have no use for signals. */
export const openClipDecks: (signals: DeckSignals) => Deck[] = () =>
  Array.from({ length: DECK_COUNT }, () => new PhoneDeck());
