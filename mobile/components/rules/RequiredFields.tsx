import { Fragment } from 'react';

import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATALOGUE_FIELDS, type CatalogueField, specOf } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { FormInput } from '@/components/ui/FormInput';
import { fieldLabel } from '@/lib/attempts/wording';
import { FIELD_GROUPS, type RuleValues } from '@/lib/office/ruleForm';

import { CheckChips } from './CheckChips';

function UnanswerableWarning({ fields }: { fields: CatalogueField[] }) {
  const { t } = useTranslation();
  if (fields.length === 0) return null;
  return (
    <Banner
      title={t('rules.askedOfNobody', {
        fields: fields.map(fieldLabel).join(', '),
      })}
      detail={t('rules.askedOfNobodyDetail')}
    />
  );
}

/** The field catalogue, and the coordinator's own questions. */
export function RequiredFields({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'fields' });
  const target = useWatch({ control, name: 'appliesTo' });
  const unanswerable = field.value.filter(
    (name) =>
      (target === 'any' || target === 'nonservice') &&
      !specOf(name).offeredFor.includes('nonservice')
  );
  return (
    <>
      {FIELD_GROUPS.map(({ name, fields }) => (
        <Fragment key={name}>
          <CheckChips
            label={t(`rules.group.${name}`)}
            items={fields}
            order={CATALOGUE_FIELDS}
            labelOf={fieldLabel}
            chosen={field.value}
            onChange={field.onChange}
          />
          <UnanswerableWarning
            fields={unanswerable.filter((it) => fields.includes(it))}
          />
        </Fragment>
      ))}
      <FormInput
        control={control}
        name="questions"
        label={t('rules.label.questions')}
        hint={t('office.form.oneEachLine')}
        multiline
      />
    </>
  );
}
