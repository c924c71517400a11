import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_CURRENCY_SYMBOL_LENGTH, MAX_FAMILY_NAME_LENGTH, type NewFamily } from '@/domain/schemas/family';

const COMMON_SYMBOLS = ['$', '€', '£', '₹'];
const CUSTOM_OPTION = 'custom';

/** The family name and the currency symbol. */
export function FamilyFields({ control }: { control: Control<NewFamily> }): ReactElement {
  const { t } = useTranslation();
  const { field: symbolField } = useController({ control, name: 'currencySymbol' });
  const [isCustomSymbol, setIsCustomSymbol] = useState(!COMMON_SYMBOLS.includes(symbolField.value));

  function selectOption(option: string): void {
    if (option === CUSTOM_OPTION && isCustomSymbol) {
      return;
    }
    setIsCustomSymbol(option === CUSTOM_OPTION);
    symbolField.onChange(option === CUSTOM_OPTION ? '' : option);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('onboarding.familyName')}
        placeholder={t('onboarding.familyNamePlaceholder')}
        maxLength={MAX_FAMILY_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('onboarding.currencySymbol')}>
        <ChipGroup
          label={t('onboarding.currencySymbol')}
          options={[
            ...COMMON_SYMBOLS.map((symbol) => ({ value: symbol, label: symbol })),
            { value: CUSTOM_OPTION, label: t('onboarding.otherSymbol') },
          ]}
          selectedValues={[isCustomSymbol ? CUSTOM_OPTION : symbolField.value]}
          onSelect={selectOption}
        />
      </Field>
      {isCustomSymbol && (
        <FormTextField
          control={control}
          name="currencySymbol"
          label={t('onboarding.customSymbol')}
          hint={t('onboarding.customSymbolHint')}
          maxLength={MAX_CURRENCY_SYMBOL_LENGTH}
          autoFocus={symbolField.value === ''}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
