import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { RADIUS, SPACE, WIDE_BUTTON_PT } from '@/constants/design-tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Tappable, type TappableProps } from './tappable';

interface ListRowProps extends Omit<TappableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  detail,
  icon: Glyph,
  destructive,
  trailing,
  style,
  ...rest
}: ListRowProps) {
  const palette = usePalette();
  const tone = destructive ? 'danger' : 'text';
  return (
    <Tappable aria-label={label} style={[styles.row, style]} {...rest}>
      {Glyph && <Glyph size={22} color={palette[tone]} />}
      <View style={styles.words}>
        <AppText tone={tone}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="note" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'detail' | 'icon' | 'disabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const palette = usePalette();
  // The web's switch paints its thumb teal unless it is given this.
  const webThumb = { activeThumbColor: palette.onAccent };
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.inert}>
          <Switch
            value={value}
            thumbColor={palette.onAccent}
            trackColor={{ true: palette.accent, false: palette.line }}
            {...webThumb}
          />
        </View>
      }
    />
  );
}

export function RowCard({ children }: PropsWithChildren) {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: WIDE_BUTTON_PT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  inert: { pointerEvents: 'none' },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
