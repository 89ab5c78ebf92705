import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useContext,
  useState,
} from 'react';
import type { TextInput } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { KeypadKey } from './keypadText';

/** How the keypad reaches the active input. */
type KeypadTarget = {
  inputRef: RefObject<TextInput | null>;
  hasNext: boolean;
  pressKey: (key: KeypadKey) => void;
  pressNext: () => void;
};

type KeypadState = {
  /** The keypad is open while this is not null. */
  activeFieldId: string | null;
  /** Null while the active field is not mounted, as in a virtualized list. */
  target: KeypadTarget | null;
  /** The field that has the system keyboard, if any. */
  textInput: TextInput | null;
  focusField: (fieldId: string) => void;
  closeKeypad: () => void;
  setTarget: (target: KeypadTarget | null) => void;
  setTextInput: (textInput: TextInput | null) => void;
};

function createKeypadStore(): StoreApi<KeypadState> {
  return createStore<KeypadState>((set, get) => ({
    activeFieldId: null,
    target: null,
    textInput: null,
    focusField: activeFieldId => set({ activeFieldId }),
    closeKeypad: () => {
      get().target?.inputRef.current?.blur();
      set({ activeFieldId: null });
    },
    setTarget: target => set({ target }),
    setTextInput: textInput => set({ textInput }),
  }));
}

const KeypadContext = createContext<StoreApi<KeypadState> | null>(null);

/** Every screen has its own provider, so field ids need only be unique within a screen. */
export function KeypadProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createKeypadStore);
  return <KeypadContext value={store}>{children}</KeypadContext>;
}

export function useKeypad<Selected>(selectState: (state: KeypadState) => Selected): Selected {
  const store = useContext(KeypadContext);
  if (!store) {
    throw new Error('KeypadContext has no provider; render the component inside ScreenBoundary');
  }
  return useStore(store, selectState);
}
