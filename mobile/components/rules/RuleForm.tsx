import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { RULE_TARGETS, type Rule } from '@psf/core';

import { ClientPicker } from '@/components/office/ClientPicker';
import { DeleteButton } from '@/components/office/DeleteButton';
import { EditorLayout } from '@/components/office/EditorLayout';
import { FieldRow, FormSection } from '@/components/office/FormSection';
import { FormSelect } from '@/components/office/FormSelect';
import { CountyPicker, StatePicker } from '@/components/office/PlacePickers';
import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useClients } from '@/lib/hooks/office/useClients';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useRuleMutations } from '@/lib/hooks/office/useOfficeRules';
import { nameIn } from '@/lib/office/merging/nameIn';
import { ruleMerge } from '@/lib/office/merging/ruleMerge';
import { respellRule, ruleResolver } from '@/lib/office/ruleFaults';
import { ruleValuesOf, toRuleInput } from '@/lib/office/ruleForm';

import { AllowedExceptions } from './AllowedExceptions';
import { EarlierVisits } from './EarlierVisits';
import { ReadBack } from './ReadBack';
import { RequiredFields } from './RequiredFields';
import { ServiceDuties } from './ServiceDuties';
import { ServiceLimits } from './ServiceLimits';
import { StrandedParts } from './StrandedParts';
import { useRecheck } from './useRecheck';

const NUMBER_FIELDS = ['minPhotos', 'maxAccuracyM', 'maxDistanceM'] as const;

interface RuleFormProps {
  /** The rule to edit. Without one it creates a rule. */
  rule?: Rule;
  onDone: () => void;
}

export function RuleForm({ rule, onDone }: RuleFormProps) {
  const { t } = useTranslation();
  const mutations = useRuleMutations();
  const nameOf = nameIn(useClients().data);
  const [isDone, setIsDone] = useState(false);
  const editor = useEditor({
    kind: 'rule',
    record: rule,
    valuesOf: ruleValuesOf,
    normalize: respellRule,
    resolver: ruleResolver,
    save: (values, target) =>
      mutations.save(toRuleInput(values, target.opened), target),
    sharing: {
      kind: 'rule',
      reload: mutations.reload,
      merge: ruleMerge(nameOf),
    },
    onSaved: () => {
      showConfirmation(t('rules.saved'));
      setIsDone(true);
    },
  });
  useRecheck(editor.form);
  const { control, setValue } = editor.form;
  const labels = t('rules.label', { returnObjects: true });

  return (
    <EditorLayout
      title={t(rule ? 'rules.edit' : 'rules.add')}
      editor={editor}
      labels={labels}
      exit={isDone ? onDone : undefined}
    >
      <FieldRow>
        <StatePicker
          control={control}
          name="state"
          onChanged={() => setValue('county', '', { shouldDirty: true })}
        />
        <CountyPicker
          control={control}
          name="county"
          stateName="state"
          blankLabel={t('rules.anyCounty')}
        />
      </FieldRow>
      <FieldRow>
        <ClientPicker
          control={control}
          name="clientId"
          blankLabel={t('rules.anyClient')}
        />
        <FormSelect
          control={control}
          name="appliesTo"
          label={labels.appliesTo}
          options={RULE_TARGETS.map((value) => ({
            value,
            label: t(`rules.target.${value}`),
          }))}
        />
      </FieldRow>
      <StrandedParts form={editor.form} />

      <FormSection title={t('rules.section.proof')}>
        <FieldRow>
          {NUMBER_FIELDS.map((name) => (
            <FormInput
              key={name}
              control={control}
              name={name}
              label={labels[name]}
              hint={t(`rules.hint.${name}`)}
              inputMode="numeric"
              autoComplete="off"
            />
          ))}
        </FieldRow>
      </FormSection>

      <AllowedExceptions control={control} />

      <FormSection title={t('rules.section.fields')}>
        <RequiredFields control={control} />
      </FormSection>

      <ServiceLimits control={control} />
      <EarlierVisits control={control} />
      <ServiceDuties control={control} />

      <FormSection title={t('rules.section.source')}>
        <FormInput
          control={control}
          name="source"
          label={labels.source}
          hint={t('rules.hint.source')}
          multiline
        />
      </FormSection>

      <ReadBack control={control} />
      <Text
        variant="caption"
        tone="muted"
      >
        {t('rules.takesEffect')}
      </Text>
      {rule && (
        <DeleteButton
          label={t('rules.delete')}
          title={t('rules.deleteTitle')}
          message={t('rules.deleteDetail')}
          onConfirm={() => mutations.remove(rule)}
          doneMessage={t('rules.deleted')}
          onDone={() => setIsDone(true)}
        />
      )}
    </EditorLayout>
  );
}
