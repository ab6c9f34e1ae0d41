import type { Ref } from 'react';

export interface Shutter {
  /** Resolves to a temporary JPEG within the limits: the only copy made. */
  capture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  onError(): void;
}
