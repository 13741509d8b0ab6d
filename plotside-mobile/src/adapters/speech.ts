export interface Speech {
  /** Cuts off whatever is still being spoken, so the voice never lags behind the recorder. */
  speakText(text: string): Promise<void>;
}
