import { useImperativeHandle, useRef } from 'react';

import { StyleSheet } from 'react-native';

import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { fitJpeg } from './cameraJpeg';
import type { CameraPreviewProps } from './types';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

async function render(source: Source, size?: { width: number }) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

const shrink = (upright: ImageRef) =>
  fitJpeg(upright, async (size, compress) => {
    const image = await render(upright, size);
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress })
      .finally(() => image.release());
    const file = new File(uri);
    return { uri, bytes: file.size, discard: () => file.delete() };
  });

async function capture(camera: CameraView | null) {
  if (!camera) throw new Error('The camera is closed');
  // A reference keeps the full-size picture in memory and off the disk.
  const picture = await camera.takePictureAsync({ pictureRef: true });
  // Rendering applies the orientation, which can swap width and height.
  const upright = await render(picture).finally(() => picture.release());
  return shrink(upright).finally(() => upright.release());
}

/** The back camera, filling its parent. */
export function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ capture: () => capture(camera.current) }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={onError}
    />
  );
}
