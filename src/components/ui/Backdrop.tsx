import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

interface BackdropProps {
  onPress: () => void;
}

/** Dims its parent. It is hidden from screen readers, whose users have the close or cancel button. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  return (
    <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onPress} className="absolute inset-0 bg-overlay" />
  );
}
