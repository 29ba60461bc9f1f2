import { File, Paths } from 'expo-file-system';

import { ffmpegBytes } from '../footage';

/** Extra ffmpeg options, to make the encoder misbehave. */
export const compressor = { quirks: [] };

/** Compresses for real, with ffmpeg in place of the phone's encoder. */
export const Video = {
  async compress(url, { maxSize, bitrate }) {
    const scale = `scale=${maxSize}:${maxSize}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
    const options = [
      '-vf',
      scale,
      '-preset',
      'ultrafast',
      '-b:v',
      String(bitrate),
      ...compressor.quirks,
    ];
    const copy = new File(Paths.cache, 'compressed.mp4');
    copy.write(ffmpegBytes(options, 'mp4', await new File(url).bytes()));
    return copy.uri;
  },
  cancelCompression: () => undefined,
};
