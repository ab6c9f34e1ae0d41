import { Fragment } from 'react';

import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CATALOGUE_FIELDS,
  type CatalogueField,
  type RuleTarget,
} from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { FormInput } from '@/components/ui/FormInput';
import { fieldLabel } from '@/lib/attempts/wording';
import {
  FIELD_GROUPS,
  type RuleValues,
  unanswerableFields,
} from '@/lib/office/ruleForm';

import { CheckChips } from './CheckChips';

interface UnanswerableWarningsProps {
  fields: CatalogueField[];
  target: RuleTarget;
}

function UnanswerableWarnings({ fields, target }: UnanswerableWarningsProps) {
  const { t } = useTranslation();
  const unanswerable = unanswerableFields(fields, target);
  return (['atNonService', 'atService'] as const)
    .filter((when) => unanswerable[when].length > 0)
    .map((when) => (
      <Banner
        key={when}
        title={t(`rules.unanswerable.${when}`, {
          fields: unanswerable[when].map(fieldLabel).join(', '),
        })}
        detail={t('rules.unanswerable.detail')}
      />
    ));
}

/** The field catalogue, and the coordinator's own questions. */
export function RequiredFields({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'fields' });
  const target = useWatch({ control, name: 'appliesTo' });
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
          <UnanswerableWarnings
            fields={field.value.filter((it) => fields.includes(it))}
            target={target}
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
