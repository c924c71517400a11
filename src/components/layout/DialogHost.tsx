import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface DialogHostProps {
  dialog: ReactNode;
  children: ReactNode;
}

/** Renders `dialog` over `children` and hides them from screen readers while it is open. */
export function DialogHost({ dialog, children }: DialogHostProps): ReactElement {
  const isDialogOpen = Boolean(dialog);

  return (
    <View className="flex-1">
      {/* A collapsable view would reparent its native children whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={isDialogOpen} className="flex-1">
        {children}
      </View>
      {isDialogOpen && dialog}
    </View>
  );
}
