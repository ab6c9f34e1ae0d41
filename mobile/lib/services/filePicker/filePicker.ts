import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { crashLog } from '@/lib/services/crashLog/crashLog';

import type { PickFile, WatchDrops } from './types';

export const pickFile: PickFile = async (types) => {
  const mimeTypes = types.filter((type) => type.includes('/'));
  const { assets } = await getDocumentAsync({
    type: mimeTypes.length > 0 ? mimeTypes : '*/*',
    copyToCacheDirectory: true,
  });
  if (!assets?.[0]) return null;
  const { uri, name, size, mimeType } = assets[0];
  const copy = new File(uri);
  return {
    name,
    size: size ?? copy.size,
    part: { uri, name, type: mimeType ?? 'application/octet-stream' },
    release() {
      try {
        if (copy.exists) copy.delete();
      } catch (error) {
        crashLog.reportError(error);
      }
    },
  };
};

export const canDropFiles: boolean = false;

export const watchDrops: WatchDrops = () => () => {};
