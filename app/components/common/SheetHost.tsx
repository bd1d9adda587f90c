import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const CountOpenSheetsContext = createContext<(difference: number) => void>(() => {});

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [countOpenSheets] = useState(
    () => (difference: number) => setOpenSheetCount((count) => count + difference),
  );
  return (
    <CountOpenSheetsContext value={countOpenSheets}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </CountOpenSheetsContext>
  );
}

export function useRegisterOpenSheet(): void {
  const countOpenSheets = useContext(CountOpenSheetsContext);
  useEffect(() => {
    countOpenSheets(1);
    return () => countOpenSheets(-1);
  }, [countOpenSheets]);
}
