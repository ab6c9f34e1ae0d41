import type { PhotoMeta } from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';
import { Observable } from '@/lib/storage/observable';

import type { GpsTracker } from './gpsTracker';
import type { InitialDraft } from './initialDraft';
import { currentFixOf } from './positions';

export interface CameraState {
  photos: PhotoMeta[];
  isDenied: boolean;
}

interface PhotoCaptureOptions {
  initial: InitialDraft;
  gps: GpsTracker;
  outbox: Pick<Outbox, 'keepPhoto' | 'dropPhoto'>;
  randomId(): string;
  onPhotosChange(): Promise<void>;
}

/** The form's photos, each with its file and the time and place it was taken. */
export function createPhotoCapture(options: PhotoCaptureOptions) {
  const { initial, gps, outbox, randomId, onPhotosChange } = options;
  const state = new Observable<CameraState>({
    photos: initial.draft.photos,
    isDenied: false,
  });

  function setPhotos(photos: PhotoMeta[]) {
    state.patch({ photos });
    return onPhotosChange();
  }

  return {
    state,
    setDenied: (isDenied: boolean) => state.patch({ isDenied }),

    /** Rejects, adding nothing, when the photo was not taken or not stored. */
    async addPhoto(capture: () => Promise<string>) {
      const position = gps.livePosition();
      const fix = currentFixOf(position);
      const id = randomId();
      const photo = {
        id,
        takenAt: position.at,
        lat: fix?.lat ?? null,
        lon: fix?.lon ?? null,
        sha256: await outbox.keepPhoto(id, await capture()),
      };
      gps.addPhoto(id, position);
      await setPhotos([...state.get().photos, photo]);
    },

    async removePhoto(id: string) {
      gps.removePhoto(id);
      await setPhotos(state.get().photos.filter((photo) => photo.id !== id));
      // If the file cannot be deleted now, the outbox's next cleanup deletes it.
      await outbox.dropPhoto(id).catch(() => undefined);
    },
  };
}
