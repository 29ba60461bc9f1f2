import { CLIP_MS, frameAt, numberedFrame, SOURCE_FRAME_MS as FRAME_MS } from './numbered-frames';

const LAST_FRAME = frameAt(CLIP_MS);

/** What both platforms' `Skia.Video` share: facts, and a rotation that is reported but not applied. */
class FakeVideo {
  volume = 1;
  disposed = false;
  playing = false;

  constructor(
    readonly url: string,
    readonly options: { rotation?: number; mirrored?: boolean; decodeMs?: number } = {},
  ) {}

  get storedSize(): [number, number] {
    return (this.options.rotation ?? 0) % 180 === 0 ? [36, 64] : [64, 36];
  }

  duration = () => CLIP_MS;
  framerate = () => 30;
  rotation = () => (this.options.mirrored ? 0 : (this.options.rotation ?? 0));
  size = () => ({ width: this.storedSize[0], height: this.storedSize[1] });
  isPlaying = () => this.playing;
  setLooping(_looping: boolean) {}

  setVolume(volume: number) {
    this.volume = volume;
  }

  dispose() {
    this.disposed = true;
  }

  imageOf(frame: number | null) {
    if (this.disposed) throw new Error('Attempted to access a disposed object');
    return frame === null ? null : numberedFrame(this.url, frame, this.storedSize);
  }
}

const KEYFRAME_EVERY = 60;
/** A codec gives nothing until it holds this many frames. */
const CODEC_DEPTH = 2;
const END_OF_STREAM = -1;

/**
 * RNSkVideo.java, call for call. Nothing moves unless `nextImage` is called, a seek lands on the
 * nearest keyframe, a frame that was ready beforehand goes unreported, the end is reported as time 0,
 * and a released frame reaches the image reader one call late.
 */
export class FakePullDecoder extends FakeVideo {
  pulls = 0;
  #nextSample = 0;
  #codec: number[] = [];
  #freeAt = 0;
  #inFlight: number | null = null;
  #lastBuffer: number | null = null;
  #lastFrameTimeMs = 0;
  #pendingSeek = false;

  currentTime = () => this.#lastFrameTimeMs;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  seek(ms: number) {
    const keyframe = Math.round(ms / FRAME_MS / KEYFRAME_EVERY) * KEYFRAME_EVERY;
    this.#nextSample = keyframe > LAST_FRAME ? keyframe - KEYFRAME_EVERY : keyframe;
    this.#codec = [];
    this.#pendingSeek = true;
    this.#decodeFrame();
  }

  nextImage() {
    if (!this.playing && !this.#pendingSeek && this.#lastBuffer !== null) {
      return this.imageOf(this.#lastBuffer);
    }
    const arrived = this.#inFlight;
    this.#inFlight = null;
    const wasReadyBefore = ++this.pulls % 7 === 0 && this.#codec.length > 0;
    if (!wasReadyBefore || this.#dequeue(1) === null) this.#decodeFrame();
    if (arrived !== null) {
      this.#lastBuffer = arrived;
      this.#pendingSeek = false;
    }
    return this.imageOf(this.#lastBuffer);
  }

  #dequeue(depth: number) {
    const isDraining = this.#codec.includes(END_OF_STREAM);
    if (this.#codec.length < (isDraining ? 1 : depth) || performance.now() < this.#freeAt)
      return null;
    this.#freeAt = performance.now() + (this.options.decodeMs ?? 0);
    const frame = this.#codec.shift();
    if (frame !== END_OF_STREAM) this.#inFlight = frame;
    return frame;
  }

  #decodeFrame() {
    if (this.#codec.length < 2 * CODEC_DEPTH && this.#nextSample <= LAST_FRAME + 1) {
      this.#codec.push(this.#nextSample > LAST_FRAME ? END_OF_STREAM : this.#nextSample);
      this.#nextSample += 1;
    }
    const frame = this.#dequeue(CODEC_DEPTH);
    if (frame !== null) this.#lastFrameTimeMs = Math.max(0, frame) * FRAME_MS;
  }
}

const SEEK_MS = 70;
const START_MS = 40;

/**
 * RNSkAppleVideo.mm: a player at 1× whose display link keeps the latest frame. The link runs while
 * it plays, and once after a seek that changed the time. A seek is exact, and takes a while.
 */
export class FakeApplePlayer extends FakeVideo {
  #anchorMs = 0;
  #runningSince = Infinity;
  #seekTimer;
  #isSeeking = false;
  #frame: number | null = null;

  #playerMs() {
    return Math.min(CLIP_MS, this.#anchorMs + Math.max(0, performance.now() - this.#runningSince));
  }

  #displayLink() {
    if (this.playing && !this.#isSeeking) this.#frame = frameAt(this.#playerMs());
  }

  currentTime() {
    this.#displayLink();
    return (this.#frame ?? 0) * FRAME_MS;
  }

  nextImage() {
    this.#displayLink();
    return this.imageOf(this.#frame);
  }

  play() {
    if (!this.playing) this.#runningSince = performance.now() + START_MS;
    this.playing = true;
  }

  pause() {
    this.#displayLink();
    this.#anchorMs = this.#playerMs();
    this.#runningSince = Infinity;
    this.playing = false;
  }

  seek(ms: number) {
    const previousMs = this.#playerMs();
    this.#isSeeking = true;
    clearTimeout(this.#seekTimer);
    this.#seekTimer = setTimeout(() => {
      this.#isSeeking = false;
      this.#anchorMs = ms;
      this.#runningSince = this.playing ? performance.now() : Infinity;
      if (ms !== previousMs) this.#frame = frameAt(ms);
    }, this.options.decodeMs ?? SEEK_MS);
  }
}

/** As on the Android decoders that start without complaint and stay black. */
export class FakeSilentDecoder extends FakeVideo {
  currentTime = () => 0;
  nextImage = () => this.imageOf(null);
  seek() {}
  play() {}
  pause() {}
}
