import { Asset } from 'expo-asset';

import { fileStore } from '@/features/media';

import type { PickedFile } from './picked-file';

const SAMPLES: Record<string, number> = {
  Sunrise: require('@/assets/camera/sunrise.mp4'),
  Waves: require('@/assets/camera/waves.mp4'),
  Bounce: require('@/assets/camera/bounce.mp4'),
};

/** Something to edit on a device with no camera. */
export const pickSamples = async (): Promise<PickedFile[]> =>
  Object.entries(SAMPLES).map(([name, module]) => ({
    name,
    kind: 'video',
    async keep() {
      const asset = await Asset.fromModule(module).downloadAsync();
      return fileStore.keep(asset.localUri ?? asset.uri, 'mp4');
    },
  }));
