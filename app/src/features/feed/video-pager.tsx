import type { Video } from '@svs/api';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACE, VIDEO_ASPECT } from '@/constants/design-tokens';
import { LoopingVideo } from '@/features/playback/looping-video';
import { useSilenced } from '@/features/playback/playback-choices';
import { ensureAccount, useOnline } from '@/features/session';
import { wishLike } from '@/features/social/like-queue';

import type { VideoSheet } from './action-rail';
import { Pager } from './pager';
import { TapLayer } from './tap-layer';
import { VideoPage } from './video-page';
import { VideoSheets, type OpenSheet } from './video-sheets';
import { reportWatch } from './watch-reports';

/** More is asked for when this many are left, which is one more than is preloaded. */
const LOW_STOCK = 3;
/** A video fills a screen that is near its shape, and is shown whole on any other. */
const MOST_CROPPED = 0.2;

/** What the viewer is busy with, which a change of list must not take from them. */
export interface Attention {
  videoId: string | undefined;
  hasSheetOpen: boolean;
}

interface VideoPagerProps {
  videos: Video[];
  startId?: string;
  startSheet?: VideoSheet;
  withCovers?: boolean;
  /** The page after the last video. */
  ending: ReactNode;
  insets: { top: number; bottom: number };
  onAttention?: (attention: Attention) => void;
  onRunningLow?: () => void;
  onPullPastStart?: () => void;
}

const useAppInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

function likeByDoubleTap({ id, status }: Video): boolean {
  const allowed = status === 'live' && ensureAccount();
  if (allowed) wishLike(id, true);
  return allowed;
}

export function VideoPager({
  videos,
  startId,
  startSheet,
  withCovers,
  ending,
  insets,
  ...events
}: VideoPagerProps) {
  const focused = useIsFocused();
  const inFront = useAppInFront();
  const silenced = useSilenced((state) => state.silenced);
  const [place, setPlace] = useState({ id: startId, index: 0, paused: false });
  const [preloaded, setPreloaded] = useState<string[]>([]);
  const [sheet, setSheet] = useState<OpenSheet | null>(
    startSheet && startId ? { name: startSheet, videoId: startId } : null,
  );

  // The list can change under the viewer, who stays on their video for as long as it is there.
  const found = videos.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, videos.length);
  const goTo = (page: number) => setPlace({ id: videos[page]?.id, index: page, paused: false });
  if (videos[index]?.id !== place.id) goTo(index);
  else if (index !== place.index) setPlace({ ...place, index });

  const left = videos.length - index;
  const online = useOnline();
  const askForMore = useEffectEvent(() => events.onRunningLow?.());
  useEffect(() => {
    if (online && left <= LOW_STOCK) askForMore();
  }, [online, left]);

  const hasSheetOpen = videos.some(({ id }) => id === sheet?.videoId);
  const tellAttention = useEffectEvent((attention: Attention) => events.onAttention?.(attention));
  useEffect(() => tellAttention({ videoId: place.id, hasSheetOpen }), [place.id, hasSheetOpen]);

  const isPreloaded = (page: number) => preloaded.includes(videos[page]?.id ?? '');
  // One download at a time, nearest first. Behind another screen the spare decoders are let go.
  const shouldLoad = (page: number) =>
    page === index || (focused && (isPreloaded(page) || isPreloaded(Math.max(index, page - 1))));
  const shownStance = place.paused ? 'paused' : 'playing';
  const stance = focused && inFront ? shownStance : 'away';
  const unsilence = () => useSilenced.setState({ silenced: false });

  const renderPage = (page: number, { width, height }: { width: number; height: number }) => {
    const video = videos[page];
    const inView = page === index;
    const stretch = width / height / VIDEO_ASPECT;
    return (
      <>
        <LoopingVideo
          video={video && shouldLoad(page) ? video : null}
          stance={inView ? stance : 'waiting'}
          fit={1 - Math.min(stretch, 1 / stretch) <= MOST_CROPPED ? 'cover' : 'contain'}
          withCover={withCovers}
          onPreloaded={({ id }) =>
            setPreloaded((ids) => [...ids.filter((each) => each !== id).slice(-8), id])
          }
          onWatched={reportWatch}>
          {inView && video?.renditions && (
            <TapLayer
              paused={place.paused}
              onTap={silenced ? unsilence : () => setPlace({ ...place, paused: !place.paused })}
              onDoubleTap={() => likeByDoubleTap(video)}
              onTurn={(step) => goTo(Math.max(0, index + step))}
            />
          )}
        </LoopingVideo>
        {video && (
          <VideoPage
            video={video}
            bottomInset={insets.bottom}
            onOpen={(name) => setSheet({ name, videoId: video.id })}
          />
        )}
        {page === videos.length && ending}
      </>
    );
  };

  return (
    <>
      <Pager
        index={index}
        lastIndex={videos.length}
        listening={focused && !hasSheetOpen}
        onIndex={goTo}
        onPullPastStart={events.onPullPastStart}
        renderPage={renderPage}
      />
      {silenced && left > 0 && (
        <IconButton
          icon={VolumeX}
          label="Turn the sound on"
          surface="video"
          style={[styles.sound, { top: insets.top + 6 }]}
          onPress={unsilence}
        />
      )}
      <VideoSheets open={sheet} videos={videos} onClose={() => setSheet(null)} />
    </>
  );
}

const styles = StyleSheet.create({ sound: { position: 'absolute', right: SPACE.sm + SPACE.xs } });
