import { AbortController, AbortSignal } from 'abort-controller';

// Removes what Node has and a phone lacks, so that a dependency's use of it fails here too.
const MISSING_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ['crypto', 'BroadcastChannel', 'FinalizationRegistry', 'Iterator', 'WebAssembly']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
];

for (const [owner, names] of MISSING_PROPERTIES) names.forEach((name) => Reflect.deleteProperty(owner, name));

// React Native installs this package, whose signal has no `reason` and no `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });

// Without this hook, react-native-get-random-values assumes a remote debugger and bypasses its native module.
Object.assign(globalThis, { nativeCallSyncHook: () => undefined });
