import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import { mediaHeaders } from '@/features/session';

import type { Surface, VideoSurfaceProps } from './surface-type';

/** Android's default of 20 s would spend data on videos that are swiped away. */
const BUFFER_AHEAD_SECONDS = 8;
const STATES = {
  idle: 'waiting',
  loading: 'waiting',
  readyToPlay: 'ready',
  error: 'failed',
} as const;

function setUp(player: VideoPlayer): void {
  player.loop = true;
  player.bufferOptions = {
    preferredForwardBufferDuration: BUFFER_AHEAD_SECONDS,
    minBufferForPlayback: 1,
  };
}

const surfaceOf = (player: VideoPlayer): Surface => ({
  load(uri) {
    player.pause();
    return player.replaceAsync(uri && { uri, headers: mediaHeaders(uri), useCaching: true });
  },
  play: () => player.play(),
  pause: () => player.pause(),
  rewind() {
    player.currentTime = 0;
  },
  read: () => ({
    state: STATES[player.status],
    positionMs: player.currentTime * 1000,
    bufferedMs: Math.max(0, player.bufferedPosition * 1000),
  }),
});

export function VideoSurface({ ref, fit, onFirstFrame }: VideoSurfaceProps) {
  const player = useVideoPlayer(null, setUp);
  useImperativeHandle(ref, () => surfaceOf(player), [player]);
  return (
    <VideoView
      player={player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // A SurfaceView is drawn out of its bounds where two meet with `cover`, as pages do.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
      onFirstFrameRender={onFirstFrame}
    />
  );
}
