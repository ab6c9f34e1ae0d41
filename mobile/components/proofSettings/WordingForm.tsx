import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Wording } from '@psf/core';

import { EditorLayout } from '@/components/office/EditorLayout';
import { FormToggle } from '@/components/office/FormToggle';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useWordingEditor } from '@/lib/hooks/office/useWordings';
import { previewClosing, wordingTitle } from '@/lib/office/wordingForm';

import { ClosingInput } from './ClosingInput';
import { StandardWording } from './StandardWording';
import { useSavedExit } from './useSavedExit';

function ClosingCard({ title, text }: { title: string; text: string }) {
  if (text === '') return null;
  return (
    <Card variant="soft">
      <Text
        variant="tag"
        tone="muted"
      >
        {title}
      </Text>
      <Text
        selectable
        tone="strong"
      >
        {text}
      </Text>
    </Card>
  );
}

interface WordingFormProps {
  wording: Wording;
  onDone: () => void;
}

export function WordingForm({ wording, onDone }: WordingFormProps) {
  const { t } = useTranslation();
  const { exit, onSaved } = useSavedExit(t('wordings.saved'), onDone);
  const editor = useWordingEditor(wording, onSaved);
  const { form, opened } = editor;
  const closing = useWatch({ control: form.control, name: 'closing' });
  const labels = t('wordings.label', { returnObjects: true });

  return (
    <EditorLayout
      title={wordingTitle(wording.jurisdiction)}
      editor={editor}
      labels={labels}
      exit={exit}
    >
      <Text tone="muted">{t('wordings.responsibility')}</Text>
      <ClosingInput form={form} />
      <ClosingCard
        title={t('wordings.preview')}
        text={previewClosing(closing, wording.jurisdiction)}
      />
      <FormToggle
        control={form.control}
        name="hasNotaryBlock"
        label={labels.hasNotaryBlock}
        hint={t('wordings.notaryHint')}
      />
      <StandardWording
        form={form}
        wording={opened}
      />
    </EditorLayout>
  );
}
