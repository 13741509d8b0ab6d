import {
  formatInteger,
  getCompassPoint,
  MAX_OFFSET_DISAGREEMENT_M,
  type CompassPoint,
  type FixMode,
  type LocalPoint,
} from '@plotside/core';

const DIRECTIONS: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
};

function formatDistance(distanceM: number, decimalCount: number): string {
  if (distanceM < 10) return `${distanceM.toFixed(decimalCount)} m`;
  if (distanceM < 2_000) return `${formatInteger(Math.round(distanceM))} m`;
  return `${formatInteger(Math.round(distanceM / 1_000))} km`;
}

function formatOffsetLength(offset: LocalPoint): string {
  return formatDistance(Math.hypot(...offset), 2);
}

function formatOffset(offset: LocalPoint): string {
  return `${formatOffsetLength(offset)} ${DIRECTIONS[getCompassPoint(offset)]}`;
}

export const positionStrings = {
  notNow: 'Not now',
  chipHint: 'Opens the GNSS receiver screen',
  sources: {
    phone: 'phone GPS',
    standalone: 'receiver',
    differential: 'receiver DGPS',
    'rtk-float': 'RTK float',
    'rtk-fix': 'RTK fix',
  } satisfies Record<FixMode | 'phone', string>,
  formatEstimate: (text: string): string => `${text} (estimated)`,
  unknownAccuracy: 'Accuracy unknown',
  phoneStale: 'Phone GPS stale',
  searching: 'Finding position…',
  locationOff: 'Location off',
  receiverOutages: {
    connecting: 'Receiver connecting…',
    disconnected: 'Receiver disconnected',
    stale: 'Receiver stale',
    'no-fix': 'Receiver has no fix',
  },
  allowLocation: 'Allow location',
  locationProblems: {
    requestable: {
      title: 'See which plot you’re in',
      message:
        'Plotside uses your location only while it is on screen, and saves it with each entry.',
    },
    denied: {
      title: 'Location isn’t allowed',
      message: 'Tap a plot to select it, or allow location in settings to have plots proposed.',
    },
    approximate: {
      title: 'Location is only approximate',
      message: 'That is too rough to tell plots apart. Turn on precise location in settings.',
    },
    off: {
      title: 'Location is switched off',
      message: 'Tap a plot to select it, or turn on location in the phone’s settings.',
    },
  },
  formatStandingIn: (plotLabel: string): string => `You are standing in ${plotLabel}`,
  switchPlot: 'Switch',
  formatTargetDistance: (distanceM: number): string =>
    `You are about ${formatDistance(distanceM, distanceM < 3 ? 1 : 0)} from this plot`,
};

export const receiverStrings = {
  title: 'GNSS receiver',
  allowBluetooth: 'Allow Bluetooth',
  accessProblems: {
    requestable: {
      title: 'Connect a receiver',
      reason:
        'An RTK receiver tells narrow plots apart where the phone’s GPS can’t. Plotside needs Bluetooth to find it.',
    },
    unauthorised: {
      title: 'Bluetooth isn’t allowed',
      reason:
        'Plotside can’t reach a receiver without it. Allow Bluetooth in settings; on Android, allow Nearby devices and precise location.',
    },
    off: {
      title: 'Bluetooth is off',
      reason: 'Turn it on in the phone’s settings. Plotside then carries on by itself.',
    },
    unsupported: {
      title: 'This phone has no Bluetooth LE',
      reason: 'It can’t connect to a receiver. Its own GPS still works.',
    },
  },
  nearbyDevices: 'Nearby devices',
  unnamedDevice: 'Unnamed device',
  likelyReceiver: 'Likely a receiver',
  strongSignal: 'Strong signal',
  weakSignal: 'Weak signal',
  scanAgain: 'Scan again',
  scanning: 'Scanning…',
  nothingFound: {
    title: 'No receivers found',
    reason:
      'Turn the receiver on, hold it near the phone and close any other app that is connected to it. Only Bluetooth LE receivers appear here.',
  },
  scanFailed: {
    title: 'The scan failed',
    reason: 'Wait half a minute and scan again. If it still fails, turn Bluetooth off and on.',
  },
  statuses: {
    idle: 'Not connected',
    connecting: 'Connecting…',
    'awaiting-data': 'Waiting for a position…',
    streaming: 'Connected',
    silent: 'Connected',
    'no-nmea': 'Connected',
    'no-serial-service': 'Not connected',
    reconnecting: 'Reconnecting…',
    failed: 'Not connected',
  },
  problems: {
    'no-fix': {
      title: 'No position yet',
      message: 'Give the antenna a clear view of the sky. A first fix can take a minute.',
    },
    silent: {
      title: 'The receiver has gone silent',
      message: 'Its last position is stale. Check its battery, or turn it off and on.',
    },
    'no-nmea': {
      title: 'No positions are arriving',
      message: 'In the receiver’s own app, turn on NMEA output over Bluetooth, with GGA and GST.',
    },
    'no-serial-service': {
      title: 'This device has no serial service',
      message: 'Choose another device. If it is your receiver, turn on its Bluetooth LE output.',
    },
    reconnecting: {
      title: 'Can’t reach the receiver',
      message: 'Check that it is on and nearby. Plotside keeps trying.',
    },
    failed: {
      title: 'Couldn’t connect',
      message: 'Check that it is on and that no other app is connected to it, then tap it again.',
    },
  },
  disconnect: 'Disconnect',
  forgetReceiver: 'Forget this receiver',
  fixQuality: 'Fix quality',
  fixModes: {
    standalone: 'Standalone',
    differential: 'DGPS',
    'rtk-float': 'RTK float',
    'rtk-fix': 'RTK fix',
  } satisfies Record<FixMode, string>,
  noFix: 'No fix',
  accuracy: 'Accuracy',
  satellites: 'Satellites',
  correctionAge: 'Age of corrections',
  formatSeconds: (seconds: number): string => `${seconds.toFixed(1)} s`,
  notReported: 'Not reported',
  estimateExplanation: {
    title: 'The receiver isn’t reporting its accuracy',
    message: 'Turn on GST output in its own app to replace the estimate.',
  },
};

export const positionCheckStrings = {
  title: 'Position check',
  summary: 'Compare the receiver with this trial’s plots',
  offer: {
    title: 'Check this receiver against the plots',
    message: 'Even an RTK fix can be a whole plot out if the layout was surveyed differently.',
  },
  startCheck: 'Check position',
  firstCorner: 'First corner',
  secondCorner: 'Second corner',
  firstInstruction:
    'Stand on a staked plot corner and tap that corner on the map. Go by the stake, not by the blue dot.',
  formatSecondInstruction: (firstOffset: LocalPoint, minDistanceM: number): string =>
    `The first corner was ${formatOffsetLength(firstOffset)} out. To correct that, stand on a corner at least ${Math.ceil(minDistanceM)} m away and tap it.`,
  formatCornerOffset: (plotLabel: string, offset: LocalPoint): string =>
    `This corner of ${plotLabel} is mapped ${formatOffset(offset)} of you. Hold the antenna over the stake and measure.`,
  measureCorner: 'Measure this corner',
  measurementProblems: {
    'no-corner': 'Tap a corner on the map',
    'no-fix': 'Waiting for the receiver',
    'not-rtk': 'Waiting for an RTK fix',
    'too-close': 'Too close to the first corner',
  },
  matchedTitle: 'The receiver matches the plots',
  formatMatched: (offset: LocalPoint): string =>
    `The corner is ${formatOffsetLength(offset)} out, so no offset is needed.`,
  done: 'Done',
  agreedTitle: 'Both corners agree',
  formatAgreed: (offset: LocalPoint): string =>
    `Shifting this receiver’s position ${formatOffset(offset)} lines it up with this trial. Entries still store the unshifted position.`,
  applyOffset: 'Apply offset',
  disagreedTitle: 'The corners disagree',
  formatDisagreed: (disagreementM: number): string =>
    `They differ by ${formatDistance(disagreementM, 2)}; the limit is ${MAX_OFFSET_DISAGREEMENT_M} m. Check that you tapped the corners you stood on. If you did, the layout needs correcting in the desktop tool.`,
  startAgain: 'Start again',
  formatOffsetChip: (offset: LocalPoint): string => `Offset ${formatOffsetLength(offset)}`,
  appliedTitle: 'Offset applied',
  formatApplied: (offset: LocalPoint): string =>
    `This receiver’s position is shifted ${formatOffset(offset)} on this trial. Check again if the base station or the corrections change.`,
  removeOffset: 'Remove offset',
  keepOffset: 'Keep offset',
};
