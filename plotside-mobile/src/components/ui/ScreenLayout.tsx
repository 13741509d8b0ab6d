import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The bottom bar, which stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** When false, `children` fill the body without margins and scroll by themselves. */
  isScrollable?: boolean;
}

export function ScreenLayout({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="grow gap-3 px-page pb-page pt-1"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-page py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
