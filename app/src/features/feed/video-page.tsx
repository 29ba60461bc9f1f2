import type { Video } from '@svs/api';
import { LinearGradient } from 'expo-linear-gradient';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/screen-states';
import { SCRIM, SPACE } from '@/constants/design-tokens';

import { ActionRail, type VideoSheet } from './action-rail';
import { VideoWords } from './video-words';

interface VideoPageProps {
  video: Video;
  bottomInset: number;
  onOpen: (sheet: VideoSheet) => void;
}

/** What lies over a video. Only its owner meets one that has no picture yet. */
export function VideoPage({ video, bottomInset, onOpen }: VideoPageProps) {
  const failed = video.status === 'failed';
  return (
    <View style={styles.page}>
      {video.renditions === null && (
        <EmptyState
          icon={failed ? CircleAlert : Hourglass}
          title={failed ? "This video couldn't be posted" : `This video is still ${video.status}`}
          message={video.failureReason ?? undefined}
        />
      )}
      <LinearGradient
        colors={['transparent', SCRIM.light, SCRIM.heavy, SCRIM.heavy]}
        locations={[0, 0.35, 0.7, 1]}
        style={styles.shade}
      />
      <View style={[styles.details, { paddingBottom: bottomInset + SPACE.md }]}>
        <VideoWords video={video} />
        <ActionRail video={video} onOpen={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, pointerEvents: 'box-none' },
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 380,
    maxHeight: '55%',
    pointerEvents: 'none',
  },
  details: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.sm,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
