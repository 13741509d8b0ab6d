import { commonStrings } from './common';

export const enrolmentStrings = {
  tagline: 'Every score on the right plot, with or without signal.',
  title: 'Enrol this phone',
  instruction: 'Ask an administrator to approve this code in your organisation’s device roster.',
  codeLabel: 'Device code',
  requesting: 'Getting a code…',
  waiting: 'Waiting for approval…',
  newCode: 'New code',
  problems: {
    unreachable: { title: "Can't reach server", message: 'Check the connection. Still trying.' },
    'storage-failed': {
      title: 'Can’t save on this phone',
      message: 'Free some storage space. Still trying.',
    },
  },
  expired: { title: 'Code expired', reason: 'A code lasts 15 minutes. Get a new one to carry on.' },
  denied: {
    title: 'Device not approved',
    reason: 'An administrator declined this code. Ask them why, then get a new one.',
  },
  enrolAgain: 'Enrol again',
  enrolAgainHint: 'For a forgotten holder PIN, or another organisation',
  enrolAgainTitle: 'Enrol this phone again?',
  enrolAgainMessage:
    'An administrator must approve a new code. The recorders are then removed from this phone. Entries and drafts are kept, and unsent entries upload if the same organisation approves it.',
  removedTitle: 'Device removed by administrator',
  formatRemovedReason: (unsentCount: number): string =>
    unsentCount === 0
      ? 'Everything recorded on this phone has been sent. Enrol it again to carry on.'
      : `This phone keeps ${commonStrings.formatEntryCount(unsentCount)} that it hasn’t sent. Enrol it again with the same organisation to send ${unsentCount === 1 ? 'it' : 'them'}.`,
};
