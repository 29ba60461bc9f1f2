export type { Chunk, PortFailure, PostingPorts } from './ports';
export { PostingQueue } from './posting-queue';
export { queuedPostSchema, type NewPost, type PostProgress, type QueuedPost } from './queued-post';
