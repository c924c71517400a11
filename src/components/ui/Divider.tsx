import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Inset to align with the content of a `ListRow`. */
export function Divider(): ReactElement {
  return <View className="mx-3.5 h-px bg-border" />;
}
