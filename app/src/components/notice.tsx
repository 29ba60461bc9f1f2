import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { DARK, RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';
import { AlwaysDark } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Tappable } from './tappable';

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 4_000;
export const NOTICE_WITH_ACTION_MS = 7_000;
const READING_MS_PER_CHARACTER = 60;

const useNotices = create<{ notice: Notice | null }>(() => ({ notice: null }));
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideNotice(): void {
  clearTimeout(hideTimer);
  useNotices.setState({ notice: null });
}

/** A short message at the top of the screen, with at most one action such as Undo. */
export function showNotice(message: string, action?: Notice['action']): void {
  clearTimeout(hideTimer);
  useNotices.setState({ notice: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
  const readingMs = Math.max(SHOWN_MS, message.length * READING_MS_PER_CHARACTER);
  hideTimer = setTimeout(hideNotice, action ? NOTICE_WITH_ACTION_MS : readingMs);
}

/** Mounted at the root, and in each sheet, since a sheet covers the root. */
export function NoticeOutlet() {
  const notice = useNotices((state) => state.notice);
  const insets = useSafeAreaInsets();
  if (notice === null) return null;
  const { message, action } = notice;
  return (
    <AlwaysDark>
      <View style={[styles.outlet, { top: insets.top + 56 }]}>
        <View role="alert" style={[styles.notice, { pointerEvents: action ? 'auto' : 'none' }]}>
          <AppText variant="detail" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Tappable
              style={styles.action}
              onPress={() => {
                hideNotice();
                action.onPress();
              }}>
              <AppText variant="label" tone="danger">
                {action.label}
              </AppText>
            </Tappable>
          )}
        </View>
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: DARK.raised,
    boxShadow: '0 4px 16px rgba(0,0,0,0.3)',
  },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { minHeight: TOUCH_TARGET_PT, minWidth: TOUCH_TARGET_PT, justifyContent: 'center' },
});
