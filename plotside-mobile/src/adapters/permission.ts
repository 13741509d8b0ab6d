export interface PermissionStatus {
  isGranted: boolean;
  /** False once the system no longer shows its prompt, so that only Settings can grant it. */
  canRequest: boolean;
}

export interface PermissionProvider<Status extends PermissionStatus = PermissionStatus> {
  /** Reads the status without prompting. */
  getPermission(): Promise<Status>;
  requestPermission(): Promise<Status>;
}
