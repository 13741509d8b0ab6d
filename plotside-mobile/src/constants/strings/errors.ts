export const errorStrings = {
  startFailedTitle: 'Plotside couldn’t start',
  crashTitle: 'Something went wrong',
  crashReason: 'Everything you saved is safe on this phone.',
  /** By `ServiceErrorCode`. */
  reasons: {
    locked: 'The app is locked. Enter your PIN and try again.',
    'not-found': 'It is no longer on this phone.',
    'not-owner': 'Only the recorder who made an entry can change it.',
    'invalid-input': 'Something in it isn’t valid. Check what you entered.',
    'camera-failed': 'The camera didn’t return a photo.',
    'photo-unavailable': 'The photo isn’t on this phone yet, and needs signal to download.',
    'storage-full': 'The phone’s storage is full. Free some space and try again.',
    'storage-failed': 'The phone’s storage didn’t respond.',
  },
};
