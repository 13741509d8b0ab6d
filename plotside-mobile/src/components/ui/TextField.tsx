import { colors, fontSizes, radii } from '@plotside/core/tokens';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { AppText } from './AppText';

/** Called on each edit, because the system keyboard sends no touch to the app. */
export const TypingListenerContext = createContext<(() => void) | undefined>(undefined);

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'onChange'> {
  label: string;
  errorMessage?: string;
  /** A control beside the input, such as a scan button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText aria-hidden size="footnote" weight="bold" tone="secondary">
        {label}
      </AppText>
      <View className="flex-row items-center gap-2">
        <TextInput
          {...inputProps}
          mode="outlined"
          onChange={use(TypingListenerContext)}
          aria-label={label}
          error={Boolean(errorMessage)}
          placeholderTextColor={colors.ink.tertiary}
          outlineStyle={{ borderRadius: radii.input }}
          style={[
            { flex: 1, minWidth: 0, backgroundColor: colors.input, fontSize: fontSizes.headline },
            style,
          ]}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <AppText role="alert" size="footnote" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}
