import { NavigationContext } from '@react-navigation/native';
import { cx } from 'class-variance-authority';
import { useContext, useEffect, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { UserInputContext } from './UserInputContext';

export interface TextFieldProps extends Omit<TextInputProps, 'children' | 'style'>, Omit<FieldProps, 'children'> {
  prefix?: string;
  suffix?: string;
  /** `sheet` uses the field color, which stands out on a sheet or a card. */
  variant?: 'screen' | 'sheet';
  ref?: Ref<TextInput>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-primary-text' : 'border-border';
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  variant = 'screen',
  multiline,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const reportInput = useContext(UserInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const navigation = useContext(NavigationContext);

  // An input can keep the focus beneath a new route, whose content the keyboard would then cover.
  useEffect(() => navigation?.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View
        className={cx(
          'flex-row items-center gap-1.5 rounded-input border px-3.5',
          variant === 'sheet' ? 'bg-field' : 'bg-card',
          getBorderClass(Boolean(error), isFocused),
        )}
      >
        {prefix ? (
          <Text variant="strong" tone="muted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          // An iOS decimal pad has no return key; "done" adds a toolbar that dismisses it.
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          textAlignVertical={multiline ? 'top' : 'center'}
          cursorColor={colors.primaryText}
          className="min-h-control min-w-0 flex-1 px-0 py-3 text-input text-foreground outline-none placeholder:text-muted"
          onChange={reportInput}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
