import fc from 'fast-check';
import { NativeModules } from 'react-native';

import { sqliteNativeModule } from './sqliteNativeModule';

NativeModules.SQLite = sqliteNativeModule;

fc.configureGlobal({ seed: 20_270_108 });
