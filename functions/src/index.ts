// The options apply only to functions that are defined after this import.
import './globalOptions';

export * from './admin';
export * from './changesets';
export * from './chat';
export * from './media';
export * from './signIn';
