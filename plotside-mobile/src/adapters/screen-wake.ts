export interface ScreenWake {
  /** While true, the screen does not time out. */
  setScreenAwake(isAwake: boolean): Promise<void>;
}
