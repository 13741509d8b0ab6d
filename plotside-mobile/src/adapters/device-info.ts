export interface DeviceInfo {
  /** The name shown in the device roster, such as the phone's model. */
  name: string;
  platform: string;
  appVersion: string;
}
