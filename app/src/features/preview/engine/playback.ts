import { frameTimeMs, nearestFrame, planSources } from '@svs/edit';

import type { PreviewScreen } from '../drawing/screen';
import { openClipDecks } from '../players/clip-decks';
import type { Deck, DeckSignals } from '../players/deck';
import { standingWishes, upcomingWishes, type ClipWish } from './clip-wishes';
import { DeckRack } from './deck-rack';
import { FrameDrawer, frozenSources, type DrawnFrame, type FrameOrder } from './frame-drawer';
import { playingFrame, type Playhead } from './playhead';
import { ResolutionGovernor } from './resolution-governor';
import type { Scene } from './scene';
import { SoundRack } from './sound-rack';

export interface Moment {
  scene: Scene;
  playhead: Playhead;
  screen: PreviewScreen;
  now: number;
  muted: boolean;
  /** Neither playing nor about to. */
  paused: boolean;
}

/** Footage that has been missing for this long is waited for, with the sound stopped too. */
const LONGEST_STALL_MS = 900;

function* inOrder<Item>(...lists: Iterable<Item>[]) {
  for (const list of lists) yield* list;
}

/** The open players, and the work of bringing them and the picture to a moment of the timeline. */
export class Playback {
  readonly sounds = new SoundRack();
  readonly governor = new ResolutionGovernor();
  lastDrawn: DrawnFrame | null = null;
  private readonly rack: DeckRack;
  private readonly drawer: FrameDrawer;
  private shown: FrameOrder | null = null;
  /** A paused frame is seen through before the next is begun, or a scrub would show nothing. */
  private pursued: FrameOrder | null = null;
  private stalledAt: number | null = null;
  private isStale = false;

  constructor(signals: DeckSignals) {
    this.rack = new DeckRack(openClipDecks(signals));
    this.drawer = new FrameDrawer(this.rack, signals.onNewFrame);
  }

  get decks(): Deck[] {
    return this.rack.decks;
  }

  redraw(): void {
    this.isStale = true;
  }

  /** Sends the players after a frame at once, unless they are after another. It draws nothing. */
  aim(scene: Scene, timeMs: number, lap: number, options: Pick<Moment, 'now' | 'muted'>): void {
    if (this.pursued) return;
    this.rack.grant(
      wishesFor({ scene, frame: standingFrame(scene, timeMs), lap, moving: false }),
      options,
    );
  }

  /** Works towards showing the exact frame, and then towards having every player ready to go. */
  stand(moment: Moment): 'seeking' | 'showing' | 'ready' {
    const { scene, screen } = moment;
    const frame = standingFrame(scene, moment.playhead.timeMs);
    const playhead = { ...moment.playhead, timeMs: frameTimeMs(frame) };
    const wanted = { scene, frame, lap: playhead.lap, moving: false };
    const isWanted = (order: FrameOrder | null) =>
      order?.scene === scene && order.frame === frame && !order.moving;
    this.stalledAt = null;

    while (this.pursued || this.isStale || !isWanted(this.shown)) {
      const order = (this.pursued ??= wanted);
      this.sounds.stop();
      this.rack.grant(wishesFor(order), moment);
      const drawn = this.drawer.draw(order, screen, screen.fullWidthPx);
      if (!drawn) return 'seeking';
      this.pursued = null;
      this.noteDrawn(order, drawn);
    }

    // Only now, so that what comes next never delays the frame that is being looked for.
    const behind = moment.paused ? wishesBehind(wanted) : [];
    this.rack.grant(inOrder(wishesFor(wanted), upcomingWishes(scene, playhead)), moment, behind);
    this.drawer.lookAhead(wanted, upcomingWishes(scene, playhead));
    this.sounds.follow(scene, playhead, moment);
    return this.rack.isOnCue() && this.sounds.isOnCue() ? 'ready' : 'showing';
  }

  /** Keeps up with a running clock, and says whether that is still worth doing. */
  run(moment: Moment): boolean {
    const { scene, playhead, screen, now } = moment;
    const frame = Math.min(playingFrame(playhead.timeMs), scene.frameCount - 1);
    const order = { scene, frame, lap: playhead.lap, moving: true };
    this.pursued = null;
    this.rack.grant(upcomingWishes(scene, playhead), moment);
    this.sounds.follow(scene, playhead, moment);

    const { shown } = this;
    if (shown?.frame === frame && shown.scene === scene) return true;
    const widthPx = 2 * Math.round((screen.fullWidthPx * this.governor.share) / 2);
    const drawn = this.drawer.draw(order, screen, widthPx);
    this.drawer.lookAhead(order, upcomingWishes(scene, playhead));
    if (!drawn) {
      this.stalledAt ??= now;
      return now - this.stalledAt < LONGEST_STALL_MS || frozenSources(scene, frame).length > 0;
    }
    // Frames lost while waiting for footage would not be saved by a lower resolution.
    if (shown?.moving && this.stalledAt === null && frame > shown.frame) {
      this.governor.note(frame - shown.frame);
    }
    this.stalledAt = null;
    this.noteDrawn(order, drawn);
    return true;
  }

  /** How far the music, or else the clip, has played past the clock. Null if neither is running. */
  leadMs(): number | null {
    const clipDrifts = this.decks.map((deck) => deck.driftMs());
    return this.sounds.musicDriftMs() ?? clipDrifts.find((ms) => ms !== null) ?? null;
  }

  stop(): void {
    this.rack.stop();
    this.sounds.stop();
  }

  close(): void {
    this.rack.close();
    this.sounds.close();
    this.drawer.close();
  }

  private noteDrawn(order: FrameOrder, drawn: DrawnFrame): void {
    this.shown = order;
    this.lastDrawn = drawn;
    this.isStale = false;
  }
}

const standingFrame = (scene: Scene, timeMs: number) =>
  Math.min(nearestFrame(timeMs), Math.max(0, scene.frameCount - 1));

const wishesFor = ({ scene, frame, lap }: FrameOrder) =>
  standingWishes(scene, planSources(scene.edit, scene.context, frame), lap);

/** The clip that a scrub backwards comes to next, at the last frame before the ones on show begin. */
function wishesBehind(order: FrameOrder): ClipWish[] {
  const onShow = order.scene.appearances.find(({ untilMs }) => untilMs > frameTimeMs(order.frame));
  const frame = nearestFrame(onShow?.fromMs ?? 0) - 1;
  return frame < 0 ? [] : wishesFor({ ...order, frame });
}
