import fc from 'fast-check';
import { NativeModules } from 'react-native';

import { closeAllDatabases, sqliteNativeModule } from './sqliteNativeModule';

NativeModules.SQLite = sqliteNativeModule;

afterEach(closeAllDatabases);

// React's development build records a stack for each element, and Jest's default is 100 frames.
Error.stackTraceLimit = 15;

fc.configureGlobal({ seed: 20_270_108 });
