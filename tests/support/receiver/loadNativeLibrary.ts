import { EventEmitter } from 'node:events';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';

/** Runs a React Native library's own JavaScript, as on Android, on top of fakes of its native modules. */
export function loadNativeLibrary<Exports>(entryPoint: string, nativeModules: object) {
  const nativeEvents = new EventEmitter();
  class NativeEventEmitter {
    addListener(eventName: string, listener: (event: unknown) => void) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    }
  }
  const reactNative = { NativeModules: nativeModules, NativeEventEmitter, Platform: { OS: 'android' } };
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    format: 'cjs',
    external: ['react-native'],
    logLevel: 'error',
  });
  const libraryModule = { exports: {} };
  compileFunction(outputFiles[0].text, ['module', 'exports', 'require'])(
    libraryModule,
    libraryModule.exports,
    () => reactNative,
  );
  return { library: libraryModule.exports as Exports, nativeEvents };
}
