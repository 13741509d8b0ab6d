import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Covers the part of the screen that the keyboard leaves, for absolutely positioned `children`. */
export function KeyboardOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View className="flex-1">{children}</View>
    </KeyboardAvoidingView>
  );
}
