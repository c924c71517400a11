import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}
