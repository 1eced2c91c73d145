import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { useIsCompact, useIsLargeText } from '@/hooks/use-window-class';
import { MAX_LABEL_LENGTH, PIN_LENGTH } from '@/lib/input-rules';
import { getSignInProblem } from '@/lib/sign-in-problem';

import { BrandHeader } from './brand-header';
import { Keypad } from './keypad';
import { PinBoxes } from './pin-boxes';
import { SignInMessage } from './sign-in-message';

export const SignInScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { playHaptic, session } = useServices();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const signInState = useAppStore('signIn', (state) => state);
  const endReason = useAppStore('session', (state) => state.endReason);
  const deviceLabel = useAppStore('preferences', (state) => state.deviceLabel);
  const { control, getValues } = useForm({ defaultValues: { label: deviceLabel ?? '' } });
  const [pin, setPin] = useState('');

  const { isSubmitting, isServerReachable } = signInState;
  const problem = getSignInProblem(signInState, endReason);
  const isLockedOut = problem?.type === 'locked';
  const isPinDisabled = isLockedOut || isSubmitting;
  const isSpaceLimited = isCompact || isLargeText || isKeyboardVisible;
  const showsHints = !(problem && isSpaceLimited);
  const gapClassName = isCompact ? 'gap-2' : 'gap-3';

  const updatePin = (getNextPin: (currentPin: string) => string): void => {
    playHaptic('keyPress');
    setPin((currentPin) => getNextPin(currentPin).slice(0, PIN_LENGTH));
  };

  const submitPin = async (): Promise<void> => {
    Keyboard.dismiss();
    const failure = await session.signIn(pin, getValues('label'));
    playHaptic(failure ? 'error' : 'success');
    if (failure?.type === 'invalidPin') setPin('');
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Screen>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={cn('px-4 pt-2', gapClassName)}
        >
          <View className={cn('gap-1', !isSpaceLimited && 'pb-2')}>
            <BrandHeader isInline={isSpaceLimited} />
            {showsHints && (
              <Text size={isCompact ? 'sm' : 'base'} color="secondary" className="text-center">
                {t('signIn.instruction')}
              </Text>
            )}
          </View>
          <PinBoxes
            pin={pin}
            isDisabled={isPinDisabled}
            isInvalid={problem?.type === 'invalidPin' && pin === ''}
          />
          {problem && <SignInMessage problem={problem} />}
          <View className="gap-1.5">
            <TextField
              control={control}
              name="label"
              icon={Tag}
              label={t('guardLabel.title')}
              placeholder={t(isLargeText ? 'guardLabel.title' : 'guardLabel.placeholder')}
              maxLength={MAX_LABEL_LENGTH}
            />
            {showsHints && (
              <Text size="xs" color="secondary" className="px-1">
                {t('guardLabel.signInHint')}
              </Text>
            )}
          </View>
        </ScrollView>
        <Footer className={cn('pt-2', gapClassName)}>
          {!isKeyboardVisible && (
            <Keypad
              isDisabled={isPinDisabled}
              onDigit={(digit) => updatePin((currentPin) => currentPin + digit)}
              onDelete={() => updatePin((currentPin) => currentPin.slice(0, -1))}
            />
          )}
          <Button
            label={t(isSubmitting ? 'signIn.submitting' : 'signIn.submit')}
            isBusy={isSubmitting}
            isDisabled={pin.length < PIN_LENGTH || isLockedOut || !isServerReachable}
            onPress={() => void submitPin()}
          />
        </Footer>
      </Screen>
    </KeyboardAvoidingView>
  );
};
