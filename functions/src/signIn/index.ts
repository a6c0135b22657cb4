export { exchangeAuthorizationCode } from './exchangeAuthorizationCode';
export { signInPage } from './signInPage';
export { startSignIn } from './startSignIn';
