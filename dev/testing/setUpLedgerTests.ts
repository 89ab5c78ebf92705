import fc from 'fast-check';
import { NativeModules, Platform } from 'react-native';

import { closeAllDatabases, sqliteNativeModule } from './sqliteNativeModule';

NativeModules.SQLite = sqliteNativeModule;

// SQLite 3.11 runs in a fixed heap of 16 MB, which open databases would fill.
if (Platform.OS === 'android') {
  afterEach(closeAllDatabases);
}

// React's development build records a stack for each element, and Jest's default is 100 frames.
Error.stackTraceLimit = 15;

fc.configureGlobal({ seed: 20_270_108 });
