import type { Decision, QueueItem, ReportReason, Video } from '@svs/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { showNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { FieldLabel, FieldNote } from '@/components/text-field';
import { RADIUS, SPACE, VIDEO_ASPECT } from '@/constants/design-tokens';
import { TapLayer } from '@/features/feed/tap-layer';
import { LoopingVideo } from '@/features/playback/looping-video';
import { api } from '@/features/session';
import { SheetForm } from '@/features/social/form-parts';
import { openProfile } from '@/features/social/person-row';
import { useColumnSize } from '@/hooks/use-column-size';
import { AlwaysDark } from '@/hooks/use-palette';

import { Evidence, titleOf, wordsOf } from './queue-card';
import { ReasonChips } from './reason-chips';

const PLAYER_SHARE = 0.48;

function ReviewPlayer({ video }: { video: Video }) {
  const [paused, setPaused] = useState(false);
  const height = useColumnSize().height * PLAYER_SHARE;
  return (
    <AlwaysDark>
      <View style={[styles.player, { height, width: height * VIDEO_ASPECT }]}>
        <LoopingVideo withCover video={video} stance={paused ? 'paused' : 'playing'} fit="contain">
          <TapLayer paused={paused} onTap={() => setPaused(!paused)} />
        </LoopingVideo>
      </View>
    </AlwaysDark>
  );
}

interface DecisionSheetProps {
  item: QueueItem;
  onClose: () => void;
  /** Also after a refusal, since another moderator may have decided first. */
  onSettled: () => void;
}

export function DecisionSheet({ item, onClose, onSettled }: DecisionSheetProps) {
  const [removing, setRemoving] = useState(false);
  const [reason, setReason] = useState<ReportReason>();
  const decide = useMutation({
    mutationFn: (decision: Decision) => api.post(`/moderation/${item.id}/decision`, decision),
    onSettled,
    onSuccess(_reply, { decision }) {
      onClose();
      showNotice(decision === 'approve' ? 'Approved' : 'Removed');
    },
  });
  const choices = removing ? (
    <>
      <Button label="Back" kind="second" style={styles.choice} onPress={() => setRemoving(false)} />
      <Button
        label={`Remove ${item.targetType}`}
        disabled={!reason}
        busy={decide.isPending}
        style={styles.choice}
        onPress={() => reason && decide.mutate({ decision: 'remove', reason })}
      />
    </>
  ) : (
    <>
      <Button
        label="Approve"
        kind="second"
        busy={decide.isPending}
        style={styles.choice}
        onPress={() => decide.mutate({ decision: 'approve' })}
      />
      <Button label="Remove" style={styles.choice} onPress={() => setRemoving(true)} />
    </>
  );
  const viewProfile = () => {
    onClose();
    openProfile(item.user.id);
  };
  return (
    <Sheet visible title={titleOf(item)} onClose={onClose}>
      <SheetForm
        footer={
          <>
            {removing && (
              <>
                <FieldLabel label="Reason for removal" />
                <ReasonChips chosen={reason} onChoose={setReason} />
              </>
            )}
            <FieldNote error={decide.error?.message} />
            <View style={styles.choices}>{choices}</View>
          </>
        }>
        {item.video && <ReviewPlayer video={item.video} />}
        {wordsOf(item) !== '' && <AppText>{wordsOf(item)}</AppText>}
        <Evidence item={item} />
        {item.notes.map((note, index) => (
          <AppText key={index} variant="detail" tone="muted">
            “{note}”
          </AppText>
        ))}
        {item.targetType === 'user' && (
          <>
            <Button pill kind="second" label="View profile" onPress={viewProfile} />
            <FieldNote help="Removing a user hides all that they posted and blocks their sign-in." />
          </>
        )}
      </SheetForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  player: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
  choices: { flexDirection: 'row', gap: SPACE.sm },
  choice: { flexGrow: 1 },
});
