import type { Deck } from '../players/deck';
import type { ClipWish } from './clip-wishes';

interface Slot {
  deck: Deck;
  key: string | null;
  uri: string | null;
  lastWishedAt: number;
}

/** The two clips of a transition and the one after. */
const MOST_WAITED_FOR = 3;

/** Shares a few decks among the clips that are wished for, reloading as seldom as it can. */
export class DeckRack {
  private readonly slots: Slot[];
  private busy: Slot[] = [];

  constructor(readonly decks: Deck[]) {
    this.slots = decks.map((deck) => ({ deck, key: null, uri: null, lastWishedAt: -Infinity }));
  }

  deckFor(key: string): Deck | undefined {
    return this.slots.find((slot) => slot.key === key)?.deck;
  }

  /**
   * Wishes come most pressing first, and those past the number of decks wait their turn. `spares`
   * get the decks that are left over, and are never waited for.
   */
  grant(
    wishes: Iterable<ClipWish>,
    options: { now: number; muted: boolean },
    spares: ClipWish[] = [],
  ): void {
    const granted = new Map<string, ClipWish>();
    const take = (list: Iterable<ClipWish>, most: number) => {
      for (const wish of list) {
        if (granted.size >= most) return;
        if (wish.facts?.kind !== 'photo' && !granted.has(wish.key)) granted.set(wish.key, wish);
      }
    };
    take(wishes, Math.min(MOST_WAITED_FOR, this.slots.length));
    const waitedFor = new Set<string | null>(granted.keys());
    take(spares, this.slots.length);

    const free = new Set(this.slots);
    const seat = (suits: (slot: Slot, wish: ClipWish) => boolean) => {
      for (const wish of granted.values()) {
        const [slot] = [...free]
          .filter((candidate) => suits(candidate, wish))
          .sort((one, other) => one.lastWishedAt - other.lastWishedAt);
        if (!slot) continue;
        free.delete(slot);
        granted.delete(wish.key);
        if (slot.uri !== wish.uri) slot.deck.load(wish.uri);
        Object.assign(slot, { key: wish.key, uri: wish.uri, lastWishedAt: options.now });
        slot.deck.follow(options.muted ? { ...wish, gain: 0 } : wish, options);
      }
    };
    seat((slot, wish) => slot.key === wish.key && slot.uri === wish.uri);
    for (const slot of free) if (slot.key !== null && granted.has(slot.key)) slot.key = null;
    seat((slot, wish) => slot.uri === wish.uri);
    seat(() => true);
    for (const slot of free) slot.deck.stop();
    this.busy = this.slots.filter((slot) => !free.has(slot) && waitedFor.has(slot.key));
  }

  isOnCue(): boolean {
    return this.busy.every(({ deck }) => deck.isOnCue());
  }

  stop(): void {
    for (const deck of this.decks) deck.stop();
  }

  close(): void {
    for (const deck of this.decks) deck.close();
  }
}
