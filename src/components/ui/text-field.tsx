import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { FONT_FAMILIES, TEXT_SIZES } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

// NativeWind does not map `className` on BottomSheetTextInput.
const styles = StyleSheet.create({
  // A line height would misalign the text of a single-line input on iOS.
  input: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_SIZES.base.fontSize,
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
  singleLine: { flex: 1, minHeight: 50, minWidth: 0, textAlignVertical: 'center' },
  multiline: { maxHeight: 144, minHeight: 80, textAlignVertical: 'top' },
});

interface TextFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  maxLength: number;
  placeholder: string;
  icon?: LucideIcon;
  /** Makes the surrounding `Sheet` move above the keyboard. */
  isInSheet?: boolean;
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
  isInSheet = false,
  isMultiline = false,
  onSubmit,
}: TextFieldProps<Values>): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const value: string = field.value;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <View
      className={cn(
        'rounded-xl border bg-card px-3.5',
        isMultiline ? 'pb-2.5' : 'flex-row items-center gap-2.5',
        isFocused ? 'border-primary' : 'border-control-outline'
      )}
    >
      {icon && <Icon as={icon} color="secondary" />}
      <Input
        aria-label={label}
        style={[
          styles.input,
          isMultiline ? styles.multiline : styles.singleLine,
          { color: colors.foreground },
        ]}
        maxFontSizeMultiplier={TEXT_SIZES.base.maxScale}
        maxLength={maxLength}
        multiline={isMultiline}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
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
