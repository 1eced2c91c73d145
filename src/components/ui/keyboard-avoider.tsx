import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Fills its parent, which must start at the top of the window, down to the keyboard. */
export const KeyboardAvoider = ({ children }: PropsWithChildren): ReactNode => (
  <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
    {children}
  </KeyboardAvoidingView>
);
