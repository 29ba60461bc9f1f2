export { useOutbox } from './outbox';
export { PendingPosts } from './pending-posts';
export { videoFileChoices } from './take-away/video-file-choices';
