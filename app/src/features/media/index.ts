export { ClipThumbnail } from './clip-thumbnail';
export { fileStore } from './kept-files';
export { MissingFileError } from './kept-files-type';
export { readFacts, UnusableFileError } from './read-facts';
export { useFileUrl } from './use-file-url';
