import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { SignInWindow } from './signInWindow';

const WINDOW_WIDTH = 480;
const WINDOW_HEIGHT = 600;

function buildWindowFeatures(): string {
  const left = Math.round(window.screenX + (window.outerWidth - WINDOW_WIDTH) / 2);
  const top = Math.round(window.screenY + (window.outerHeight - WINDOW_HEIGHT) / 2);
  return `popup,width=${WINDOW_WIDTH},height=${WINDOW_HEIGHT},left=${left},top=${top}`;
}

export function createSignInWindow(): SignInWindow {
  // When this page is the pop-up after its redirect, this hands the authorization code to the opener.
  maybeCompleteAuthSession();

  // Unique, because a pop-up left from before a reload shows another origin and cannot be written to.
  const name = `kuimori-sign-in-${Date.now()}`;
  let popup: Window | null = null;
  const isOpen = (): boolean => popup?.closed === false;
  return {
    name,
    isOpen,
    open(waitingMessage = '') {
      if (isOpen()) return;
      popup = window.open('', name, buildWindowFeatures());
      if (!popup) return;
      popup.document.title = waitingMessage;
      popup.document.body.textContent = waitingMessage;
      popup.document.body.style.cssText =
        'margin: 40vh 0; font: max(16px, 3.5vmin) system-ui; text-align: center';
    },
    focus: () => popup?.focus(),
    close: () => popup?.close(),
  };
}
