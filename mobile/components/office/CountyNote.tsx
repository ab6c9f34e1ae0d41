import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { CountySuggestion } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Text } from '@/components/ui/Text';
import type { FormAddress } from '@/lib/hooks/office/useAddress';
import { countyAdviceFor } from '@/lib/office/jobCounty';

const MAX_NAMED_COUNTIES = 3;

interface CountyNoteProps {
  address: FormAddress;
  suggestion: CountySuggestion | undefined;
}

/** Says when an address's county is in doubt, and offers the likely one. */
export function CountyNote({ address, suggestion }: CountyNoteProps) {
  const { t } = useTranslation();
  const { form, name, values, stored } = address;
  const advice = countyAdviceFor(values, stored, suggestion);
  if (!advice) return null;

  const { kind, likely, others, key } = advice;
  const words = {
    likely,
    county: values.county,
    others: others.slice(0, MAX_NAMED_COUNTIES).join(', '),
  };
  const settle = (field: 'county' | 'acceptedCounty', value: string) => {
    form.setValue(`${name}.${field}`, value, { shouldDirty: true });
    form.clearErrors(`${name}.county`);
  };
  const isKept = values.acceptedCounty === key;

  return (
    <View className="-mt-3 gap-2">
      {kind === 'misfit' ? (
        <Banner
          title={t('jobEditor.county.misfit', words)}
          detail={t('jobEditor.county.decidesRules')}
        />
      ) : (
        <Text
          variant="caption"
          tone="muted"
        >
          {t(`jobEditor.county.${kind}`, words)}
        </Text>
      )}
      {kind !== 'nearBorder' && (
        <Button
          label={t('jobEditor.county.use', words)}
          variant="outline"
          size="small"
          className="self-start"
          onPress={() => {
            settle('county', likely);
            // This button goes, and would take the focus with it.
            form.setFocus(`${name}.county`);
          }}
        />
      )}
      {key !== undefined && (
        <ChoiceRow
          role="checkbox"
          label={t('jobEditor.county.keep', words)}
          isChosen={isKept}
          onPress={() => settle('acceptedCounty', isKept ? '' : key)}
        />
      )}
    </View>
  );
}
