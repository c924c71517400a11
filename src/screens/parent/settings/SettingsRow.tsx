import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tint } from '@/theme/tones';

interface SettingsRowProps {
  route: 'FamilySettings' | 'WeekStart' | 'ChangePin' | 'ExportBackup' | 'ImportBackup' | 'EraseData';
  icon: IconName;
  tint?: Tint;
  title: string;
  value: string;
}

export function SettingsRow({ route, icon, tint, title, value }: SettingsRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      aria-label={`${title}, ${value}`}
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      titleTone={tint === 'danger' ? 'danger' : 'neutral'}
      subtitle={value}
      chevron
      onPress={() => navigation.navigate(route)}
    />
  );
}
