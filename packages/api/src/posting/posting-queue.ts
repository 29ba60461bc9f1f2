import { ChunkSizer } from './chunk-sizer';
import type { PostingPorts } from './ports';
import { PostRun } from './post-run';
import {
  queuedPostSchema,
  uploadedFraction,
  type NewPost,
  type PostProgress,
  type QueuedPost,
} from './queued-post';
import { runStages, type SharedLink } from './stages';

interface Entry {
  progress: PostProgress;
  aborter: AbortController;
  ended: Promise<void>;
}

/** One user's posts on their way. Each step is stored, so a new queue goes on where one was killed. */
export class PostingQueue {
  private readonly entries = new Map<string, Entry>();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly link: SharedLink = {
    sizer: new ChunkSizer(),
    inTurn: (work) => {
      const turn = this.lastTurn.then(work);
      this.lastTurn = turn.catch(() => undefined);
      return turn;
    },
  };

  constructor(
    private readonly ports: PostingPorts,
    stored: readonly QueuedPost[] = [],
  ) {
    for (const post of [...stored].sort((a, b) => a.createdAt.localeCompare(b.createdAt)))
      this.start(post);
  }

  /** Resolves once the post is stored. It replaces any post with the same id. */
  async add(fields: NewPost): Promise<void> {
    const post = queuedPostSchema.parse(fields);
    await this.ports.save(post);
    this.start(post);
  }

  async retry(id: string): Promise<void> {
    const post = this.entries.get(id)?.progress.post;
    if (post?.stage === 'failed') await this.moveOn(post, post.files ? 'uploading' : 'preparing');
  }

  async cancel(id: string): Promise<void> {
    const post = this.entries.get(id)?.progress.post;
    if (post) await this.moveOn(post, 'cancelling');
  }

  /** Resolves when every post has left the queue or failed. */
  async idle(): Promise<void> {
    const runs = () => [...this.entries.values()].map((entry) => entry.ended);
    for (let seen: Promise<void>[] = []; runs().some((run) => !seen.includes(run));) {
      seen = runs();
      await Promise.all(seen);
    }
  }

  /** Stops all work, and leaves the posts stored. */
  stop(): void {
    for (const { aborter } of this.entries.values()) aborter.abort();
    this.entries.clear();
    this.announceChange();
  }

  private async moveOn(post: QueuedPost, stage: QueuedPost['stage']): Promise<void> {
    const moved = { ...post, stage, failure: null };
    const saved = this.ports.save(moved);
    this.start(moved);
    await saved;
  }

  private start(post: QueuedPost): void {
    const earlier = this.entries.get(post.id);
    earlier?.aborter.abort();
    const aborter = new AbortController();
    const fraction = post.stage === 'uploading' ? uploadedFraction(post) : 0;
    const progress = { post, waitingForNetwork: false, fraction };
    const run = new PostRun(progress, this.ports, aborter.signal, () => this.announceChange());
    const finish = async () => {
      // The earlier run's last call must land first, or it could undo a cancel.
      await earlier?.ended;
      if (!(await runStages(run, this.link))) return;
      this.entries.delete(post.id);
      this.announceChange();
      await this.ports.forget(run.post);
    };
    // If forgetting fails, the next start finds the outcome again and forgets the post then.
    this.entries.set(post.id, { progress, aborter, ended: finish().catch(() => undefined) });
    this.announceChange();
  }

  private announceChange(): void {
    this.ports.onChange([...this.entries.values()].map(({ progress }) => ({ ...progress })));
  }
}
