import { AppRegistry } from 'react-native';

import { apiUrl, name as appName } from './app.json';
import { App } from './src/App';
import { OperatorAdSlot } from './src/components/ads/OperatorAdSlot';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

// This release has no store billing: the server's operator grants premium.
const platform = createNativePlatform({ apiUrl, billing: null, AdSlot: OperatorAdSlot });

function ReleaseApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
