import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { TEXT_SIZES } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

interface TextFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  maxLength: number;
  placeholder: string;
  icon?: LucideIcon;
  isMultiline?: boolean;
  onSubmit?: () => void;
}

/** A text input bound to a react-hook-form field. */
export const TextField = <Values extends FieldValues>({
  control,
  name,
  label,
  maxLength,
  placeholder,
  icon,
  isMultiline = false,
  onSubmit,
}: TextFieldProps<Values>): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const value: string = field.value;

  return (
    <View
      className={cn(
        'rounded-xl border bg-card px-3.5',
        isMultiline ? 'pb-2.5' : 'flex-row items-center gap-2.5',
        isFocused ? 'border-primary' : 'border-control-outline'
      )}
    >
      {icon && <Icon as={icon} color="secondary" />}
      <TextInput
        aria-label={label}
        className={cn(
          'py-3 font-inter-regular',
          isMultiline ? 'max-h-36 min-h-20' : 'min-h-[50px] min-w-0 flex-1'
        )}
        // No `text-base`: a line height misaligns the text of a single-line input on iOS.
        style={{ color: colors.foreground, fontSize: TEXT_SIZES.base.fontSize }}
        maxFontSizeMultiplier={TEXT_SIZES.base.maxScale}
        maxLength={maxLength}
        multiline={isMultiline}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        textAlignVertical={isMultiline ? 'top' : 'center'}
        value={value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
      />
      {(isMultiline || isFocused) && (
        <Text isTabular size="hint" color="secondary" className="text-right">
          {t('common.characterCount', { length: value.length, maxLength })}
        </Text>
      )}
    </View>
  );
};
