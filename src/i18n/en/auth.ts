import type { auth as japanese } from '../ja/auth';

export const auth: typeof japanese = {
  email: 'Organization e-mail',
  continue: 'Continue',
  instruction: 'We will e-mail you an 8-digit code.',
  accountNote: 'Accounts are issued on application. If you have none, ask your administrator.',
  sendingCode: 'Sending your code…',
  codeSent: {
    title: 'Check your e-mail',
    message: 'We sent a code to {{email}}. Enter it on the sign-in page within 10 minutes.',
    open: 'Enter the code',
    restart: 'Start again',
  },
  expired: {
    notice: 'Sign-in expired. Sync is paused.',
    message: 'You can keep working. Unsent changes stay on this device and are sent after you sign in.',
    action: 'Sign in again',
  },
  errors: {
    accountNotFound: 'Account not found – apply to your administrator',
    offline: 'Sign-in needs a connection',
    tooManyRequests: 'Too many sign-in attempts. Try again in {{minutes}} min.',
    mailFailed: 'The e-mail could not be sent. Try again in a few minutes.',
    invalidRedirectUri:
      'Sign-in is not available at this URL. Open the URL that your administrator gave you.',
    invalidGrant: 'Sign-in could not be completed. Please start again.',
    popupBlocked: 'The browser blocked the sign-in page. Allow pop-ups, then press “Enter the code”.',
    signInRequired: 'Sign in again to do this.',
    permissionDenied: 'You do not have permission to do this. Ask your administrator.',
    serverUnreachable: 'The server did not answer. Check your connection, then try again.',
  },
};
