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
  subtitle: string;
}

export function SettingsRow({ route, icon, tint, title, subtitle }: SettingsRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      titleTone={tint === 'danger' ? 'danger' : 'neutral'}
      subtitle={subtitle}
      chevron
      onPress={() => navigation.navigate(route)}
    />
  );
}
