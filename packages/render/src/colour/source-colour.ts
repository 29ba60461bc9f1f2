import type { ProbedTrack } from '../probe/ffprobe';

export interface SourceColour {
  matrix: 'bt709' | 'bt601' | 'bt2020';
  transfer: 'sdr' | 'pq' | 'hlg';
  primaries: 'bt709' | 'p3' | 'bt2020';
  fullRange: boolean;
}

type Names<Field extends keyof SourceColour> = Record<string, SourceColour[Field]>;

const MATRICES: Names<'matrix'> = {
  bt709: 'bt709',
  smpte240m: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  fcc: 'bt601',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
};
const TRANSFERS: Names<'transfer'> = { smpte2084: 'pq', 'arib-std-b67': 'hlg' };
/** The primaries of standard definition are close enough to BT.709 that players treat them so. */
const PRIMARIES: Names<'primaries'> = { bt2020: 'bt2020', smpte431: 'p3', smpte432: 'p3' };

/** What browsers assume of an untagged picture, and so what the preview showed. */
const usualMatrix = ({ height = 0, codec_name = '' }: ProbedTrack): SourceColour['matrix'] =>
  height >= 720 && !['vp8', 'vp9', 'mjpeg'].includes(codec_name) ? 'bt709' : 'bt601';

export function colourOfTrack(track: ProbedTrack): SourceColour {
  const transfer = TRANSFERS[track.color_transfer ?? ''] ?? 'sdr';
  const hdrDefault = transfer === 'sdr' ? undefined : 'bt2020';
  // The decoder's scaler turns RGB into whichever matrix it is told.
  const isRgb = /rgb|bgr|gbr|pal/.test(track.pix_fmt ?? '');
  const matrix = isRgb ? 'bt709' : MATRICES[track.color_space ?? ''];
  return {
    matrix: matrix ?? hdrDefault ?? usualMatrix(track),
    transfer,
    primaries:
      track.color_primaries && track.color_primaries !== 'unknown'
        ? (PRIMARIES[track.color_primaries] ?? 'bt709')
        : (hdrDefault ?? 'bt709'),
    fullRange: isRgb || track.color_range === 'pc' || /^yuvj/.test(track.pix_fmt ?? ''),
  };
}

/** Whether a source is in the colours of the finished video, its range apart. */
export const isStandardColour = ({ matrix, transfer, primaries }: SourceColour): boolean =>
  matrix === 'bt709' && transfer === 'sdr' && primaries === 'bt709';
