import type { ReactElement } from 'react';

import { FormattersProvider } from '@/components/features/FormattersProvider';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { FamilyNavigator } from '@/navigation/FamilyNavigator';
import { OnboardingNavigator } from '@/navigation/OnboardingNavigator';
import { findFamily } from '@/services/family';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { LifecycleTasks } from './LifecycleTasks';
import { ParentSessionMonitor } from './ParentSessionMonitor';
import { ToastHost } from './ToastHost';

export function AppContent(): ReactElement {
  const family = useServiceQuery(findFamily);

  return (
    <ThemeProvider appearance={family?.appearance ?? 'system'}>
      <FormattersProvider currencySymbol={family?.currencySymbol ?? ''}>
        <LifecycleTasks lastAccrualDate={family?.lastAccrualDate} />
        <ParentSessionMonitor>{family ? <FamilyNavigator /> : <OnboardingNavigator />}</ParentSessionMonitor>
        <ToastHost />
      </FormattersProvider>
    </ThemeProvider>
  );
}
