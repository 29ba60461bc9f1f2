import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { DARK, SPACE } from '@/constants/design-tokens';

import type { CameraAccess } from '../device/camera-types';
import { openCameraSettings } from '../device/camera-settings';
import type { GalleryImport } from '../import/use-gallery-import';

const EXPLANATIONS = {
  'camera-denied': [
    'Camera access is off',
    'To record, allow the camera and microphone in Settings.',
  ],
  'microphone-denied': [
    'Microphone access is off',
    'To record with sound, allow the microphone in Settings.',
  ],
  'no-camera': ['No camera found', 'You can still make a video from clips and photos.'],
  broken: ["The camera won't start", 'Close any other app that is using it, then try again.'],
} as const;

export type Obstacle = keyof typeof EXPLANATIONS;

interface NoPictureProps {
  obstacle: Obstacle;
  access: CameraAccess;
  gallery: GalleryImport;
  onTryAgain(): void;
  onRecordSilently(): void;
}

/** Says why there is nothing to film with, and what can be done instead. */
export function NoPicture({
  obstacle,
  access,
  gallery,
  onTryAgain,
  onRecordSilently,
}: NoPictureProps) {
  const [title, message] = EXPLANATIONS[obstacle];
  const Glyph = obstacle === 'microphone-denied' ? MicOff : CameraOff;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Glyph size={44} strokeWidth={1.5} color={DARK.muted} />
      <AppText role="heading" variant="subheading" centred>
        {title}
      </AppText>
      <AppText variant="detail" tone="muted" centred>
        {message}
      </AppText>
      <View style={styles.actions}>
        {obstacle.endsWith('denied') && (
          <Button label="Settings" onPress={() => openCameraSettings(access)} />
        )}
        {obstacle === 'broken' && <Button label="Try again" onPress={onTryAgain} />}
        <Button
          label="Import from gallery"
          kind={obstacle === 'no-camera' ? 'main' : 'second'}
          busy={gallery.busy}
          onPress={gallery.pick}
        />
        {obstacle === 'microphone-denied' && (
          <Button label="Record without sound" kind="plain" onPress={onRecordSilently} />
        )}
        {obstacle === 'no-camera' && (
          <Button
            label="Use sample clips"
            kind="second"
            disabled={gallery.busy}
            onPress={gallery.addSamples}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
  },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.md },
});
