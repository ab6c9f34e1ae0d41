import { getDocumentAsync } from 'expo-document-picker';

import type { PickFile, PickedFile, WatchDrops } from './types';

// A browser reads the user's own file, so there is no copy to delete.
const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  part: file,
  release() {},
});

export const pickFile: PickFile = async (types) => {
  const { assets } = await getDocumentAsync({
    type: [...types],
    base64: false,
  });
  if (!assets?.[0]?.file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return picked(assets[0].file);
};

export const canDropFiles: boolean = true;

const holdsFile = ({ dataTransfer }: DragEvent) =>
  dataTransfer?.types.includes('Files');

const isTypedIn = (target: EventTarget | null) =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

export const watchDrops: WatchDrops = ({ onFile, onHover, onText }) => {
  function dragOver(event: DragEvent) {
    if (!holdsFile(event)) return;
    // Otherwise the browser would open the file in place of the app.
    event.preventDefault();
    onHover(true);
  }
  function dragLeave({ relatedTarget }: DragEvent) {
    if (!relatedTarget) onHover(false);
  }
  function drop(event: DragEvent) {
    if (!holdsFile(event)) return;
    event.preventDefault();
    onHover(false);
    const file = event.dataTransfer?.files[0];
    if (file) onFile(picked(file));
  }
  function paste({ target, clipboardData }: ClipboardEvent) {
    if (isTypedIn(target)) return;
    // Excel copies a picture of the cells too, so their text comes first.
    const text = clipboardData?.getData('text/plain');
    const file = clipboardData?.files[0];
    if (text?.trim()) onText?.(text);
    else if (file) onFile(picked(file));
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  addEventListener('dragover', dragOver, options);
  addEventListener('dragleave', dragLeave, options);
  addEventListener('drop', drop, options);
  addEventListener('paste', paste, options);
  return () => listening.abort();
};
