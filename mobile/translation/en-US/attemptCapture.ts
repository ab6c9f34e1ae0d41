export default {
  gps: {
    searching: 'Finding your position',
    refreshing: 'Refreshing the fix',
    good: 'GPS fix held',
    improving: 'Improving the fix',
    poor: 'Low accuracy',
    none: 'No GPS fix yet',
    excused: 'Saved with no GPS position',
    recorded: 'Recorded at {{time}}',
    noCoordinates: 'You can keep going',
    accuracy: 'Accuracy',
    distance: 'Distance',
    withLimit: '{{label}}, limit {{limit}}',
    unknown: '—',
    fromZipCenter: 'From ZIP center',
    refresh: 'Refresh',
    acceptLowAccuracy: 'Accept low accuracy',
    noneAdvice: 'Move into the open and retry. What you enter is kept.',
    poorAdvice: 'Retry in the open, or accept it and the office will be told.',
    poorAccepted: 'It will be saved with a low accuracy flag.',
    moved:
      'You are now {{distance}} from this fix. Refresh if you are at the door.',
    tooFar: 'Past the distance limit: a note is needed.',
    mocked: 'Another app is simulating this location. The office will be told.',
  },
  access: {
    denied: {
      title: 'Location permission is needed',
      detail:
        'Each attempt records where you stood, as proof that you went to the address. It cannot be saved without that. Your location is read only while this form is open, and once when you plan your day.',
      steps: 'In settings, allow Location while using the app.',
    },
    approximate: {
      title: 'Precise location is off',
      detail:
        'An approximate position can be a mile off, so it cannot show that you were at the door.',
      steps: 'In settings, open Location and turn on Precise location.',
    },
    off: {
      title: 'Location is switched off',
      detail:
        'Each attempt records where you stood, and this phone gives no position while location is off.',
      steps: 'Turn on Location in the phone’s settings.',
    },
    browserSteps:
      'Open this site’s settings from the address bar, and allow Location.',
    inputKept: 'What you have entered is kept.',
    openSettings: 'Open settings',
    checkAgain: 'Check again',
    continueAnyway: 'Continue anyway',
  },
  photos: {
    label: 'Photos',
    count: '{{count}} of {{min}} taken',
    countPastMin_one: '1 taken',
    countPastMin_other: '{{count}} taken',
    take: 'Take photo',
    full: 'An attempt holds at most {{count}} photos.',
    elsewhere_one:
      'Photo {{list}} is from another place or time than the attempt.',
    elsewhere_other:
      'Photos {{list}} are from another place or time than the attempt.',
    removeTitle: 'Remove photo {{number}}?',
    removeDetail: 'It cannot be brought back.',
    removeAction: 'Remove',
    keepAction: 'Keep',
    denied: 'Camera permission is needed',
    deniedDetail:
      'Photos are taken in the app, as proof of the visit. Allow the camera in settings.',
    deniedInBrowser:
      'Photos are taken in the app, as proof of the visit. Allow the camera in this site’s settings, from the address bar.',
  },
  camera: {
    title: 'Camera',
    shutter: 'Shutter',
    lastPhoto: 'The last photo taken',
    torch: { off: 'Light on', on: 'Light off' },
    failed: 'The camera did not start',
    failedDetail: 'Close any other app that is using it, then try again.',
    photoFailed: 'The photo was not kept',
    photoFailedDetail: 'Try again. If it goes on, free some space.',
  },
} as const;
