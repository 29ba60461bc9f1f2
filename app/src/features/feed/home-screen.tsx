import type { FeedTab } from '@svs/api';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { DarkStage } from '@/components/page';
import { Tappable } from '@/components/tappable';
import { DARK, RADIUS, SCRIM, SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';
import { ensureAccount, useOnline, useOwnUser } from '@/features/session';

import { Feed, refreshFeed } from './feed';
import { overPicture } from './over-picture';

export function HomeScreen() {
  const { top } = useSafeAreaInsets();
  const userId = useOwnUser()?.id;
  const online = useOnline();
  const [chosen, setChosen] = useState<FeedTab>('for_you');
  const tab = userId ? chosen : 'for_you';

  const toggle = (name: FeedTab, label: string) => (
    <Tappable
      role="tab"
      aria-label={label}
      aria-selected={name === tab}
      style={styles.toggle}
      onPress={() => {
        if (name !== tab) return ensureAccount() && setChosen(name);
        if (online) void refreshFeed(tab);
      }}>
      <AppText
        variant="strong"
        maxFontSizeMultiplier={1.2}
        style={[overPicture, name !== tab && styles.unchosen]}>
        {label}
      </AppText>
      <View style={[styles.mark, name === tab && styles.marked]} />
    </Tappable>
  );

  return (
    <DarkStage>
      <Feed key={`${userId} ${tab}`} tab={tab} />
      <LinearGradient
        colors={[SCRIM.heavy, 'transparent']}
        style={[styles.top, styles.shade, { height: top + 100 }]}
      />
      <View role="tablist" style={[styles.top, styles.toggles, { marginTop: top + SPACE.sm }]}>
        {toggle('for_you', 'For You')}
        {toggle('following', 'Following')}
      </View>
    </DarkStage>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0 },
  shade: { pointerEvents: 'none' },
  toggles: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  toggle: {
    minHeight: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 12,
  },
  unchosen: { opacity: 0.75 },
  mark: { width: SPACE.lg, height: 3, borderRadius: RADIUS.round },
  marked: { backgroundColor: DARK.text },
});
