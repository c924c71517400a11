import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  /** Translated text for a submission that failed. */
  error: string | undefined;
}

export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <View className="gap-2">
      {error ? <Notice tint="danger" message={error} /> : null}
      <Button {...buttonProps} />
    </View>
  );
}
