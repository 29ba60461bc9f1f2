export { ClipThumbnail } from './clip-thumbnail';
export { fileStore } from './file-store';
export { MissingFileError } from './file-store-type';
export { readFacts, UnusableFileError } from './read-facts';
export { useFileUrl } from './use-file-url';
