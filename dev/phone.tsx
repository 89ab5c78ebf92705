// The entry point of debug builds.
import type { ReactNode } from 'react';
import { AppRegistry, NativeModules } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native/createNativePlatform';
import { DEV_API_PORT } from './ports';
import { FakeAdSlot } from './standIns/FakeAdSlot';
import { createFakeBilling } from './standIns/fakeBilling';

// The dev API runs on the machine whose Metro served this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

const platform = createNativePlatform({
  apiUrl: `http://${metroHost}:${DEV_API_PORT}`,
  billing: createFakeBilling(),
  AdSlot: FakeAdSlot,
});

function DebugApp(): ReactNode {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
