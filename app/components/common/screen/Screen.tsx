import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../../constants/layout';
import { StorageNotice } from '../StorageNotice';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A screen whose children scroll in a sheet over the artwork. For a long list, use ListScreen. */
export function Screen({ children, ...frameProps }: PropsWithChildren<ScreenFrameProps>) {
  return (
    <ScreenFrame
      {...frameProps}
      renderScrollView={({ onScroll, spacer, paddingBottom, keyboardOffset }) => (
        <KeyboardAwareScrollView
          onScroll={onScroll}
          scrollEventThrottle={16}
          bottomOffset={keyboardOffset}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom, gap: SPACING.stack }}
        >
          {spacer}
          <StorageNotice />
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}
