import './hermesRuntime';
import './nativeModules';
import './offlineNetwork';
