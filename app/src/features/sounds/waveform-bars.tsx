import Svg, { Path } from 'react-native-svg';

interface WaveformBarsProps {
  /** From 0 to 100. Without any, the bars are short and even. */
  levels: readonly number[];
  width: number;
  height: number;
  color: string;
}

const BAR_PT = 2;
const PITCH_PT = 4;
const UNKNOWN_LEVEL = 35;

export function WaveformBars({ levels, width, height, color }: WaveformBarsProps) {
  const count = Math.floor(width / PITCH_PT);
  const bars = Array.from({ length: count }, (_, bar) => {
    const first = Math.floor((bar * levels.length) / count);
    const covered = levels.slice(first, Math.max(first + 1, ((bar + 1) * levels.length) / count));
    const level = covered.reduce((sum, each) => sum + each, 0) / covered.length;
    // Finished music is loud throughout, and squaring sets its quiet sections apart.
    const length = ((covered.length ? level : UNKNOWN_LEVEL) / 100) ** 2 * (height - BAR_PT) + 0.1;
    return `M${((bar + 0.5) * width) / count} ${(height - length) / 2}v${length}`;
  });
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={bars.join('')} stroke={color} strokeWidth={BAR_PT} strokeLinecap="round" />
    </Svg>
  );
}
