import { formatCount } from '@plotside/core';

export const recorderStrings = {
  selectTitle: 'Who is recording?',
  emptyTitle: 'No recorders on this phone yet',
  emptyReason: 'Add yourself first. Your name goes on every entry you make.',
  addRecorder: 'Add recorder',
  holder: 'Device holder',
  recorder: 'Recorder',
  inactive: 'Deactivated by your organisation',
  manage: 'Manage this phone',
  removeRecorder: 'Remove a recorder',
  removeHint: 'Their entries are kept',
  removeExplanation:
    'Removing a recorder deletes only their PIN. Their entries are kept and still upload.',
  holderRemovedLast: 'Device holder: can be removed once the others are',
  remove: 'Remove',
  formatRemoveTitle: (name: string): string => `Remove ${name}`,

  searchMembers: 'Search members',
  chooseName: 'Choose a name',
  noMembersTitle: 'No members to add',
  noMembersReason: 'An administrator adds members in the roster. They appear here within a minute.',
  noMatchTitle: 'No member with that name',
  noMatchReason: 'Check the spelling, or ask an administrator to add them.',
  holderNotice: 'You will be the device holder: adding or removing a recorder will need your PIN.',
  choosePin: 'Choose a PIN of 4 to 6 digits',
  repeatPin: 'Enter the same PIN again',
  pinMismatch: 'The PINs didn’t match. Choose one again.',
  notAdded: 'This member can’t be added any more. Go back and choose again.',
  next: 'Next',
  savePin: 'Save PIN',

  enterPin: 'Enter your PIN',
  formatHolderPrompt: (name: string): string => `Enter the PIN of ${name}, the device holder`,
  unlock: 'Unlock',
  deleteDigit: 'Delete digit',
  formatDigitCount: (count: number): string => `${formatCount(count, 'digit', 'digits')} entered`,
  formatWrongPin: (remainingCount: number): string =>
    `Wrong PIN. ${formatCount(remainingCount, 'try', 'tries')} left.`,
  formatLocked: (seconds: number): string => `Locked for ${seconds} s after 5 wrong PINs`,
  inactiveRecorder: 'Your organisation has deactivated this member, so their PIN no longer works.',
  forgotPin: 'Forgot PIN?',
  forgotRecorderPin:
    'Ask the device holder to remove you under “Manage this phone” and add you again. Your entries are kept.',
  forgotHolderPin:
    'Choose “Enrol again” under “Manage this phone”, and ask an administrator to approve the new code. Entries are kept.',
};
