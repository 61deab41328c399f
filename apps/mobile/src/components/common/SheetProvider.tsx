import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactNode } from 'react';

import { Column } from './Layout';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistrationContext = createContext<(() => () => void) | null>(null);

/** Hosts sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistrationContext value={registerSheet}>
      <BottomSheetModalProvider>
        <Column flex={1} collapsable={false} aria-hidden={sheetCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SheetRegistrationContext>
  );
}
