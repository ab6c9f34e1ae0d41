import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { EditorLoader } from '@/components/office/EditorLoader';
import { WordingForm } from '@/components/proofSettings/WordingForm';
import { useWordings } from '@/lib/hooks/office/useWordings';
import { wordingTitle } from '@/lib/office/wordingForm';

export default function WordingEditorScreen({
  route,
  navigation,
}: ScreenProps<'Wording'>) {
  const { t } = useTranslation();
  const { jurisdiction } = route.params;
  const wordings = useWordings();
  return (
    <EditorLoader
      kind="wording"
      id={jurisdiction}
      title={wordingTitle(jurisdiction)}
      record={wordings.data?.find(({ id }) => id === jurisdiction)}
      query={wordings}
      offlineMessage={t('wordings.offline')}
      goneMessage={t('wordings.gone')}
    >
      {(wording) => (
        <WordingForm
          wording={wording}
          onDone={() => navigation.goBack()}
        />
      )}
    </EditorLoader>
  );
}
