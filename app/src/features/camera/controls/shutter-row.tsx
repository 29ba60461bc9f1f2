import Blend from 'lucide-react-native/icons/blend';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { DARK } from '@/constants/design-tokens';

import type { GalleryImport } from '../import/use-gallery-import';

interface ShutterRowProps extends PropsWithChildren {
  gallery: GalleryImport;
  locked: boolean;
  onOpenFilters(): void;
}

/** Filters and import, on either side of the shutter. */
export function ShutterRow({ gallery, locked, onOpenFilters, children }: ShutterRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          icon={Blend}
          label="Filters"
          surface="video"
          disabled={locked}
          onPress={onOpenFilters}
        />
      </View>
      {children}
      <View style={styles.side}>
        {gallery.busy ? (
          <ActivityIndicator aria-label="Importing" color={DARK.text} />
        ) : (
          <IconButton
            icon={ImagePlus}
            label="Import from gallery"
            surface="white"
            disabled={locked}
            onPress={gallery.pick}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  side: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
