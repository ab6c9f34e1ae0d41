import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { fitJpeg } from './cameraJpeg';
import type { CameraPreviewProps } from './types';

const BACK_CAMERA = { facingMode: 'environment', width: 2048, height: 1536 };

async function capture(video: HTMLVideoElement | null) {
  if (!video) throw new Error('The camera is closed');
  const frame = await createImageBitmap(video);
  return fitJpeg(frame, async ({ width, height }, quality) => {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(frame, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    const uri = URL.createObjectURL(blob);
    return { uri, bytes: blob.size, discard: () => URL.revokeObjectURL(uri) };
  }).finally(() => frame.close());
}

/**
 * Not expo-camera's view, which in a browser takes 640 by 480 pictures, mirrors
 * a webcam, and reports that it is ready before it has a frame.
 */
export function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const track = useRef<MediaStreamTrack>(undefined);
  const handleError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ capture: () => capture(video.current) }));

  useEffect(() => {
    const opened = navigator.mediaDevices
      .getUserMedia({ video: BACK_CAMERA })
      .then((stream) => {
        [track.current] = stream.getVideoTracks();
        if (video.current) video.current.srcObject = stream;
        return track.current;
      })
      .catch(() => handleError());
    return () => void opened.then((camera) => camera?.stop());
  }, []);

  useEffect(() => {
    const torch = { torch: isTorchOn } as MediaTrackConstraintSet;
    void track.current?.applyConstraints({ ...BACK_CAMERA, advanced: [torch] });
  }, [isTorchOn]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onLoadedData={() =>
        onReady({ hasTorch: 'torch' in (track.current?.getSettings() ?? {}) })
      }
    />
  );
}
