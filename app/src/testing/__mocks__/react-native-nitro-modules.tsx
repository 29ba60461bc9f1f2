import { useEffect } from 'react';
import { View } from 'react-native';

import { fakeCameraFactory } from '@/features/camera/testing/fake-camera-factory';

export const NitroModules = {
  createHybridObject: (name) => (name === 'CameraFactory' ? fakeCameraFactory : {}),
};

export const callback = (f) => f && { f };

export const getHostComponent = (name) =>
  function HybridView({ hybridRef }) {
    useEffect(() => hybridRef?.f({ createMeteringPoint: (x, y) => ({ x, y }) }), [hybridRef]);
    return <View testID={name} />;
  };
