import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SCRIM, SPACE } from '@/constants/design-tokens';
import { rememberedStore } from '@/utils/remembered-store';

import { AppText } from './app-text';

const SHOWN_MS = 5_000;

const useSeenHints = rememberedStore<Record<string, true>>('hints', {});

interface OneTimeHintProps {
  /** By id. They show one after another, each once ever. */
  hints: Record<string, string>;
  style?: StyleProp<ViewStyle>;
}

/** Teaches hidden gestures. It never takes a touch. */
export function OneTimeHint({ hints, style }: OneTimeHintProps) {
  const { onFinishHydration, hasHydrated } = useSeenHints.persist;
  const loaded = useSyncExternalStore(onFinishHydration, hasHydrated);
  const unseen = useSeenHints((seen) => Object.keys(hints).find((id) => !seen[id]));
  const id = loaded ? unseen : undefined;
  useEffect(() => {
    if (id === undefined) return;
    const timer = setTimeout(() => useSeenHints.setState({ [id]: true }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id]);
  if (id === undefined) return null;
  return (
    <View style={[styles.hint, style]}>
      <AppText aria-live="polite" variant="note" tone="onAccent" centred>
        {hints[id]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: SCRIM.heavy,
    pointerEvents: 'none',
  },
});
