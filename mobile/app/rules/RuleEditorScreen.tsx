import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { EditorLoader } from '@/components/office/EditorLoader';
import { RuleForm } from '@/components/rules/RuleForm';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeRules';

export default function RuleEditorScreen({
  route,
  navigation,
}: ScreenProps<'RuleEditor'>) {
  const { t } = useTranslation();
  const { ruleId } = route.params;
  const rules = useOfficeRules(ruleId !== undefined);
  const handleDone = () => navigation.goBack();

  if (ruleId === undefined) return <RuleForm onDone={handleDone} />;
  return (
    <EditorLoader
      kind="rule"
      id={ruleId}
      title={t('rules.edit')}
      record={rules.data?.find(({ id }) => id === ruleId)}
      query={rules}
      offlineMessage={t('rules.offline')}
      goneMessage={t('rules.gone')}
    >
      {(rule) => (
        <RuleForm
          rule={rule}
          onDone={handleDone}
        />
      )}
    </EditorLoader>
  );
}
