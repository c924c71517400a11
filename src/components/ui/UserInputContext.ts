import { createContext } from 'react';

/** Controls call this listener on input, because typing and screen reader activations produce no touch event. */
export const UserInputContext = createContext<(() => void) | undefined>(undefined);
