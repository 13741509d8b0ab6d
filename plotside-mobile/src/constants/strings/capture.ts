import {
  formatCount,
  formatInteger,
  type EntryKind,
  type Plot,
  type SampleStatus,
  type Trait,
  type TraitType,
} from '@plotside/core';

type RangeBounds = Pick<Trait, 'expectedMin' | 'expectedMax'>;

const MAX_LISTED_LABEL_COUNT = 6;

const TRAIT_TYPES: Record<TraitType, string> = {
  numeric: 'Number',
  categorical: 'Category',
  date: 'Date',
  text: 'Text',
};

function formatExpectedRange({ expectedMin, expectedMax }: RangeBounds): string | null {
  if (expectedMin === undefined) return expectedMax === undefined ? null : `at most ${expectedMax}`;
  if (expectedMax === undefined) return `at least ${expectedMin}`;
  return `${expectedMin}${expectedMin < 0 ? ' to ' : '–'}${expectedMax}`;
}

function describeTrait(trait: Trait): string {
  const range = trait.type === 'numeric' && formatExpectedRange(trait);
  return [
    (trait.type === 'numeric' && trait.unit) || TRAIT_TYPES[trait.type],
    range && `expected ${range}`,
    trait.subsampleCount > 1 && `${trait.subsampleCount} per plot`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function formatLabelList(plots: readonly Plot[]): string {
  const listedText = plots
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map((plot) => plot.label)
    .join(', ');
  const unlistedCount = plots.length - MAX_LISTED_LABEL_COUNT;
  return unlistedCount > 0 ? `${listedText} and ${formatInteger(unlistedCount)} more` : listedText;
}

export const captureStrings = {
  save: 'Save',
  saveAndNext: 'Save & next',
  saving: 'Saving…',
  saveFailedTitle: 'Not saved',
  formatEditTitle: (kind: EntryKind): string => `Edit ${kind}`,
  formatLabelList,
  formatGatheredEntry: (kind: EntryKind, plotCount: number): string =>
    kind === 'sample'
      ? `One composite bag from all ${formatInteger(plotCount)} plots`
      : `One ${kind} for all ${formatInteger(plotCount)} plots`,
  formatGatheredChange: (plotCount: number): string =>
    `This affects all ${formatInteger(plotCount)} plots`,
  formatTooLong: (maxLength: number): string =>
    `Use at most ${formatCount(maxLength, 'character', 'characters')}.`,
  emptyStates: {
    noTarget: { title: 'No plot chosen', reason: 'Choose a plot on the map, then what to record.' },
    noEntry: {
      title: 'This entry can’t be edited',
      reason: 'It was deleted, or it belongs to another recorder.',
    },
    unknownTrait: {
      title: 'This trait isn’t on this phone yet',
      reason: 'Try again once the phone has synced.',
    },
    noTraits: {
      title: 'This trial has no traits',
      reason: 'Add them to its protocol in the desktop tool. Notes, photos and samples still work.',
    },
  },

  formatDiscardTitle: (kind: EntryKind): string => `Discard this ${kind}?`,
  discardChangesTitle: 'Discard your changes?',
  discardReason: 'It hasn’t been saved.',
  discardChangesReason: 'The entry stays as it was.',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  chooseTrait: 'Choose a trait',
  changeTrait: 'Change',
  searchTraits: 'Search traits',
  noTraitMatchTitle: 'No trait matches',
  noTraitMatchReason: 'Traits come from the trial’s protocol. Check the spelling.',
  describeTrait,
  formatOutOfRange: (trait: RangeBounds): string =>
    `Outside expected range (${formatExpectedRange(trait)})`,
  value: 'Value',
  scanValue: 'Scan a barcode',
  valuePrompts: {
    numeric: 'Enter a number',
    categorical: 'Choose a category',
    date: 'Choose a day',
    text: 'Enter some text',
  } satisfies Record<TraitType, string>,
  formatInvalidNumber: (text: string): string =>
    `“${text}” isn’t a number. Use digits and at most one decimal point or comma.`,
  minusKey: 'Minus',
  decimalKey: 'Decimal point',
  deleteKey: 'Delete',
  formatRecordedToday: (valueText: string, recorderName: string): string =>
    `Already recorded today: ${valueText}, by ${recorderName}`,
  subsamples: 'Subsamples',
  formatSubsample: (subsampleNumber: number, subsampleCount: number): string =>
    `Subsample ${subsampleNumber} of ${subsampleCount}`,
  formatMean: (valueText: string): string => `Mean ${valueText}`,
  finishEarly: 'Finish',

  today: 'Today',
  yesterday: 'Yesterday',
  otherDay: 'Other day',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',

  cannotScore: 'Can’t score',
  missingReasonTitle: 'Why can’t it be scored?',
  missingReasons: [
    'No plants',
    'Not at this stage',
    'Lodged',
    'Animal damage',
    'Weather damage',
    'Machine damage',
  ],
  otherReason: 'Another reason',
  reasonRequired: 'Choose a reason, or type one.',

  note: 'Note',
  noteRequired: 'Type or dictate the note.',
  notePlaceholder: 'What do you see?',
  dictate: 'Dictate',
  stopDictation: 'Stop',
  listening: 'Listening…',
  microphoneExplanation: 'Dictation uses the microphone, only while it listens.',
  microphoneDenied: 'Microphone access is off. You can still type.',
  allowMicrophone: 'Allow',
  dictationFailures: {
    unavailable: 'Dictation isn’t available, or is switched off on this phone. You can still type.',
    language: 'Dictation doesn’t know this phone’s language. You can still type.',
    network:
      'Without signal, dictation needs your language downloaded in the phone’s speech settings. You can still type.',
    'no-speech': 'Nothing was heard. Shield the phone from the wind and try again.',
    interrupted: 'Dictation stopped. Try again, or type.',
  },

  caption: 'Caption (optional)',
  takePhoto: 'Take photo',
  retake: 'Retake',
  preparingPhoto: 'Preparing the photo…',
  noPhoto: 'No photo yet',
  photoFailedTitle: 'Photo not taken',
  cameraExplanation: 'Plotside uses the camera for photos of plots.',
  cameraDenied: 'Camera access is off, so photos can’t be taken.',
  cameraRequired: 'No camera access',
  allowCamera: 'Allow camera',

  scannerExplanation: 'Plotside uses the camera to read barcodes on stakes and bags.',
  scannerDenied: 'Camera access is off. You can still type the code, or use a keyboard scanner.',
  scannerHint: 'Hold the code inside the frame.',
  scannerFailed: 'The camera didn’t start. You can still type the code.',
  keyboardScanner: 'Hardware keyboard input',
  torch: 'Torch',

  sampleCode: 'Sample code',
  sampleCodeRequired: 'Type or scan the code on the bag.',
  scanBag: 'Scan the bag',
  sampleType: 'Sample type',
  sampleTypeRequired: 'Say what the sample is.',
  commonSampleTypes: 'Common types',
  sampleTypeSuggestions: ['Leaf', 'Grain', 'Plant', 'Soil'],
  labRequest: 'Lab request (optional)',
  labRequestPlaceholder: 'Such as nitrogen and moisture',
  sampleStatus: 'Status',
  sampleStatuses: {
    collected: 'Collected',
    dispatched: 'Dispatched',
    received: 'Received',
  } satisfies Record<SampleStatus, string>,
  duplicateCodeTitle: 'This code is already in use',
  formatDuplicateCode: (recorderName: string, dateText: string): string =>
    `${recorderName} used it on ${dateText}. You can still save.`,
};
