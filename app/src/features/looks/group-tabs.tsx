import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { DARK, RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';

interface GroupTabsProps {
  groups: readonly string[];
  current: string;
  onPress: (group: string) => void;
}

/** The names of a picker's groups. The current one keeps itself in view. */
export function GroupTabs({ groups, current, onPress }: GroupTabsProps) {
  const strip = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const before = groups.slice(0, groups.indexOf(current));
  const currentAt = before.reduce((total, group) => total + (widths[group] ?? 0), 0);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, currentAt - SPACE.xl) });
  }, [currentAt]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {groups.map((group) => (
          <Tappable
            key={group}
            role="tab"
            aria-label={group}
            aria-selected={group === current}
            style={styles.tab}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((known) => ({ ...known, [group]: layout.width }))
            }
            onPress={() => onPress(group)}>
            <AppText variant="label" tone={group === current ? 'text' : 'muted'}>
              {group}
            </AppText>
            {group === current && <View style={styles.mark} />}
          </Tappable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[`${DARK.card}00`, DARK.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  tabs: { paddingLeft: SPACE.sm, paddingRight: SPACE.lg },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: SPACE.xl,
    pointerEvents: 'none',
  },
  tab: {
    minWidth: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    paddingHorizontal: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    position: 'absolute',
    bottom: SPACE.xs + SPACE.hair,
    width: SPACE.md,
    height: SPACE.hair,
    borderRadius: RADIUS.round,
    backgroundColor: DARK.accent,
  },
});
