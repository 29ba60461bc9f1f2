import { Canvas, Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { heightFor, recordFrame } from './paint-frame';
import type { PictureCanvasProps } from './screen';

/** The UI thread may not have taken up a picture yet when the next is made. */
const PICTURES_KEPT = 4;
const BLANK = recordFrame(1, () => {});

/** A smaller resolution is a smaller canvas, scaled up. Only that change renders React. */
export function PictureCanvas({ ref, width }: PictureCanvasProps) {
  const shown = useSharedValue({ picture: BLANK, widthPx: 1 });
  const recent = useRef<{ pictures: SkPicture[]; widthPx: number }>({ pictures: [], widthPx: 0 });
  const [canvasWidth, setCanvasWidth] = useState(width);

  useImperativeHandle(
    ref,
    () => ({
      present(picture, widthPx) {
        shown.set({ picture, widthPx });
        const { pictures } = recent.current;
        if (pictures.push(picture) > PICTURES_KEPT) pictures.shift()?.dispose();
        if (widthPx !== recent.current.widthPx) setCanvasWidth(widthPx / PixelRatio.get());
        recent.current.widthPx = widthPx;
      },
    }),
    [shown],
  );

  const picture = useDerivedValue(() => shown.get().picture);
  const transform = useDerivedValue(() => [{ scale: canvasWidth / shown.get().widthPx }]);
  const size = { width: canvasWidth, height: heightFor(canvasWidth) };
  return (
    <Canvas
      colorSpace="srgb"
      style={{ ...styles.canvas, ...size, transform: [{ scale: width / canvasWidth }] }}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
