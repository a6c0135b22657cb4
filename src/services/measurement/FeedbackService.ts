/** Signals for a user whose eyes are on the pole's level. */
export interface FeedbackService {
  /** Vibration stays on. Enabling loads the sounds, so that a browser has them before it goes offline. */
  setSoundEnabled(isEnabled: boolean): void;
  playAlert(): void;
  playSuccess(): void;
  playTick(): void;
}
