import { createContext, useContext } from 'react';

export const SheetDismissContext = createContext<(() => void) | null>(null);

/** Returns a function that animates the enclosing `BottomSheet` out and then navigates back. */
export function useSheetDismiss(): () => void {
  const dismissSheet = useContext(SheetDismissContext);
  if (!dismissSheet) {
    throw new Error('useSheetDismiss requires a BottomSheet ancestor');
  }
  return dismissSheet;
}
