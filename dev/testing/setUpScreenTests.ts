import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { dismissDialog } from '../../src/stores/dialogStore';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls `onDismiss`, which iOS does once it has hidden the modal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

setUpTests();

// The first render of a file loads React Native's modules lazily, which is slow on a cold cache.
configure({ asyncUtilTimeout: 20_000 });

afterEach(dismissDialog);

// Queries and lists update on their own timers, outside act(). Tests wait for the result instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A statement that the teardown interrupts leaves its timeout running, and Jest with it.
afterAll(() => new Promise(resolve => setTimeout(resolve, 100)));
