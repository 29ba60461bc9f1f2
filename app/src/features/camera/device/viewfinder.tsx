import { useEffect } from 'react';
import { useCameraDevice, type CameraDevice, type DeviceFilter } from 'react-native-vision-camera';

import type { ViewfinderProps } from './camera-types';
import { lensesOf, zoomRangeOf } from './lenses';
import { VisionSession } from './vision-session';

const EVERY_LENS: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
};

const opticsOf = (device: CameraDevice) => ({
  minZoom: device.minZoom,
  maxZoom: device.maxZoom,
  switchZooms: device.zoomLensSwitchFactors,
  hasUltraWide: device.physicalDevices.some(({ type }) => type === 'ultra-wide-angle'),
});

export function Viewfinder(props: ViewfinderProps) {
  const { facing, throughSkia, onAbilities } = props;
  const back = useCameraDevice('back', EVERY_LENS);
  const front = useCameraDevice('front');
  const external = useCameraDevice('external');
  const device = (facing === 'front' ? (front ?? back) : (back ?? front)) ?? external;
  const flip = back !== undefined && front !== undefined;

  useEffect(() => {
    if (!device) return;
    onAbilities({
      flip,
      torch: device.hasTorch,
      stabilise: device.supportsVideoStabilizationMode('standard'),
      focus: device.supportsFocusMetering,
      microphone: true,
      zoom: zoomRangeOf(opticsOf(device)),
      lenses: lensesOf(opticsOf(device)),
      needsMirroring: false,
    });
  }, [device, flip, onAbilities]);

  if (!device) return null;
  // An output belongs to one session, so the two kinds of viewfinder share nothing.
  return (
    <VisionSession
      key={throughSkia ? 'skia' : 'plain'}
      {...props}
      device={device}
      normalZoom={zoomRangeOf(opticsOf(device)).normal}
    />
  );
}
