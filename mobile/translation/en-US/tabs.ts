export default {
  attempt: 'Attempts are recorded in another tab',
  attemptDetail:
    'Only one tab keeps this browser’s attempts and drafts. Use that tab, or close it to record here.',
  unsent: 'Another tab sends this attempt. Its buttons are in that tab.',
  history:
    'Download attempt history is set in the tab that keeps this browser’s attempts. To set it here, close that tab.',
} as const;
