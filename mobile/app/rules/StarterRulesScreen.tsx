import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { STARTER_STATES, startersFor, stateName } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { StarterCard } from '@/components/rules/StarterCard';
import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import {
  useAddStarterRules,
  useOfficeRules,
} from '@/lib/hooks/office/useOfficeRules';
import { useIsOffline } from '@/lib/hooks/useIsOffline';

function LeftOut({ notes }: { notes: string[] }) {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Section title={t('rules.starters.leftOut')}>
      <Text tone="strong">{notes.join('\n')}</Text>
      <Text
        variant="caption"
        tone="muted"
      >
        {t('rules.starters.leftOutDetail')}
      </Text>
    </Section>
  );
}

export default function StarterRulesScreen({
  navigation,
}: ScreenProps<'StarterRules'>) {
  const { t } = useTranslation();
  const [state, setState] = useState('');
  const isOffline = useIsOffline();
  const stored = useOfficeRules().data;
  const adding = useAddStarterRules();
  const { rules, leftOut } = startersFor(state);
  const storedAs = (id: string) => stored?.find((rule) => rule.id === id);
  const count = rules.filter(({ id }) => !storedAs(id)).length;

  const choose = (chosen: string) => {
    if (adding.isPending) return;
    adding.reset();
    setState(chosen);
  };
  const add = () =>
    adding.mutate(state, {
      onSuccess: () => {
        showConfirmation(t('rules.starters.done', { state: stateName(state) }));
        navigation.goBack();
      },
    });

  return (
    <Screen
      title={t('rules.starters.title')}
      footer={
        state !== '' && (
          <>
            {count > 0 && (
              <FailureBanner
                error={adding.error}
                title={t('rules.starters.failed')}
              />
            )}
            <Button
              label={t('rules.starters.add', { count })}
              disabled={count === 0}
              loading={adding.isPending}
              onPress={add}
            />
          </>
        )
      }
    >
      {isOffline && <Banner title={t('rules.starters.offline')} />}
      <Banner
        variant="plain"
        title={t('rules.starters.caution')}
        detail={t('rules.starters.cautionDetail')}
      />
      <Field label={t('rules.label.state')}>
        <ChipGroup label={t('rules.label.state')}>
          {STARTER_STATES.map((code) => (
            <Chip
              key={code}
              label={stateName(code)}
              isChosen={code === state}
              onPress={() => choose(code)}
            />
          ))}
        </ChipGroup>
      </Field>
      {state === '' && (
        <Notice
          message={t('rules.starters.choose')}
          detail={t('rules.starters.otherStates')}
        />
      )}
      <View className="gap-3">
        {rules.map((starter) => (
          <StarterCard
            key={starter.id}
            rule={storedAs(starter.id) ?? starter}
            isAdded={storedAs(starter.id) !== undefined}
          />
        ))}
      </View>
      <LeftOut notes={leftOut} />
    </Screen>
  );
}
