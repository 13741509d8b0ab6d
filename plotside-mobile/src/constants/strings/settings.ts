export const settingsStrings = {
  title: 'Settings',
  switchRecorder: 'Switch recorder',
  recorderHint: 'Locks after 10 minutes without use',
  receiver: 'GNSS receiver',
  receiverHint: 'Connect one for centimetre accuracy',
  mapSection: 'Offline maps',
  deviceSection: 'This phone',
  deviceFields: {
    organisation: 'Organisation',
    model: 'Model',
    approved: 'Approved',
    samplePrefix: 'Sample prefix',
    freeStorage: 'Free storage',
    appVersion: 'App version',
    deviceId: 'Device ID',
  },
};
