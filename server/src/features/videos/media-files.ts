export const MEDIA_TYPES = {
  'p360.mp4': 'video/mp4',
  'p540.mp4': 'video/mp4',
  'p720.mp4': 'video/mp4',
  'cover.jpg': 'image/jpeg',
} as const;

export type MediaFile = keyof typeof MEDIA_TYPES;
export const MEDIA_FILES = Object.keys(MEDIA_TYPES) as MediaFile[];

export const videoFolderKey = (videoId: string): string => `videos/${videoId}`;
/** Each attempt writes to a folder of its own, so one that lost its lease can spoil nothing. */
export const attemptFolderKey = (videoId: string, attemptId: string): string =>
  `${videoFolderKey(videoId)}/${attemptId}`;
export const mediaFileKey = (mediaKey: string, file: MediaFile): string => `${mediaKey}/${file}`;

export const mediaUrl = (origin: string, videoId: string, file: MediaFile): string =>
  `${origin}/media/videos/${videoId}/${file}`;
