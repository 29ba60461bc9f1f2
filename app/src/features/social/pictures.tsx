import type { UserSummary } from '@svs/api';
import { Image, type ImageProps } from 'expo-image';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADIUS } from '@/constants/design-tokens';
import { mediaHeaders } from '@/features/session';
import { usePalette } from '@/hooks/use-palette';

/** Fills its parent with a picture from the server. */
export function ServerPicture({ url, ...image }: ImageProps & { url: string | null }) {
  if (url === null) return null;
  // A browser sends its cookie. Given headers, expo-image would fetch each picture into a blob.
  const headers = Platform.OS === 'web' ? undefined : mediaHeaders(url);
  return (
    <Image
      source={{ uri: url, headers }}
      recyclingKey={url}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}

/** A video's cover for a grid or a list, where the full one would be three times the download. */
export function SmallCover({ url }: { url: string | null }) {
  return <ServerPicture url={url && `${url}?size=small`} />;
}

export function Avatar({ user, size }: { user: UserSummary; size: number }) {
  const palette = usePalette();
  const [initial = ''] = user.displayName;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: palette.raised }]}>
      <AppText
        variant="strong"
        tone="muted"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}>
        {initial.toUpperCase()}
      </AppText>
      <ServerPicture url={user.avatarUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
});
