/** The browser pop-up that expo-auth-session loads the hosted page into. */
export interface SignInWindow {
  name: string;
  /** Call this from the user's tap: a browser blocks a pop-up that opens seconds later. */
  open(waitingMessage?: string): void;
  isOpen(): boolean;
  focus(): void;
  close(): void;
}

/** A phone presents the system's authentication sheet instead, which can open at any time. */
export function createSignInWindow(): SignInWindow | undefined {
  return undefined;
}
