import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Occurrence } from '@/domain/occurrences';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import { restoreOccurrence, skipOccurrence } from '@/services/chores';

export function OccurrenceActions({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { chore, date, status } = occurrence;
  const isSkipped = status === 'skipped';
  const skipToggle = useSubmitMutation(isSkipped ? restoreOccurrence : skipOccurrence, () => {
    navigation.goBack();
    showToast(isSkipped ? t('chores.skipUndone') : t('chores.skipDone'));
  });

  return (
    <View className="gap-2">
      {skipToggle.errorMessage ? <Notice tint="danger" message={skipToggle.errorMessage} /> : null}
      <View className="flex-row flex-wrap gap-2">
        {chore.recurrence !== 'none' && status !== 'removed' && (
          <Button
            variant="secondary"
            icon={isSkipped ? 'arrow-undo-outline' : 'play-skip-forward-outline'}
            label={isSkipped ? t('chores.undoSkip') : t('chores.skip')}
            className="grow"
            onPress={() => skipToggle.mutate({ choreId: chore.id, occurrenceDate: date })}
          />
        )}
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('common.edit')}
          aria-label={t('choreEditor.editTitle')}
          className="grow"
          // iOS presents a screen pushed over a sheet as a modal, so the editor replaces the sheet.
          onPress={() => navigation.dispatch(StackActions.replace('EditChore', { choreId: chore.id }))}
        />
      </View>
    </View>
  );
}
