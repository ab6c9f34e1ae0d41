import { View } from 'react-native';

import {
  type Control,
  useController,
  useFieldArray,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormInput } from '@/components/ui/FormInput';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import { Text } from '@/components/ui/Text';
import { WEEK } from '@/lib/office/ruleDiligence';
import type { RuleValues } from '@/lib/office/ruleForm';

import { CheckChips } from './CheckChips';

interface OwnWindowProps {
  control: Control<RuleValues>;
  index: number;
  onRemove: () => void;
}

function OwnWindow({ control, index, onRemove }: OwnWindowProps) {
  const { t } = useTranslation();
  const path = `ownWindows.${index}` as const;
  const { field: days } = useController({ control, name: `${path}.days` });
  const number = index + 1;
  const title = t('rules.window.own', { number });
  const dayNames = t('rules.window.dayNames', { returnObjects: true });
  return (
    <View
      role="group"
      aria-label={title}
    >
      <Card>
        <View className="flex-row items-center gap-3">
          <Text
            variant="strong"
            className="flex-1"
          >
            {title}
          </Text>
          <IconOnlyButton
            icon="close"
            label={t('rules.window.remove', { number })}
            onPress={onRemove}
          />
        </View>
        <CheckChips
          label={t('rules.window.days')}
          hint={t('rules.window.daysHint')}
          items={WEEK}
          labelOf={(day) => dayNames[day] ?? ''}
          chosen={days.value}
          onChange={days.onChange}
        />
        <View className="flex-row flex-wrap gap-x-6 gap-y-3">
          {(['from', 'to'] as const).map((end) => (
            <View
              key={end}
              className="max-w-full grow basis-[8rem]"
            >
              <FormInput
                control={control}
                name={`${path}.${end}`}
                label={t(`rules.window.${end}`)}
                placeholder={t(`rules.window.${end}Blank`)}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
              />
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

/** The days and hours that no ready-made window has. */
export function OwnWindows({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'ownWindows',
  });
  const readyMade = useWatch({ control, name: 'readyWindows' });
  return (
    <View className="gap-3">
      {fields.map(({ id }, index) => (
        <OwnWindow
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {readyMade.length + fields.length < LIMITS.diligenceWindows && (
        <Button
          label={t('rules.window.add')}
          icon="plus"
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() =>
            append({ days: [], from: '', to: '' }, { shouldFocus: false })
          }
        />
      )}
    </View>
  );
}
