import { type MediaStore, photoKey } from '../media';
import { sha256Of } from '../sha256';

interface HashedPhoto {
  id: string;
  sha256: string;
}

/** Whether the store has the photo, byte for byte. Throws if it cannot say. */
export async function hasIntactFile(media: MediaStore, photo: HashedPhoto) {
  const bytes = await media.get(photoKey(photo));
  return bytes !== null && sha256Of(bytes) === photo.sha256;
}
