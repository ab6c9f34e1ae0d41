import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { EditorLoader } from '@/components/office/EditorLoader';
import { ProfileForm } from '@/components/proofSettings/ProfileForm';
import { useProfile } from '@/lib/hooks/office/useProfile';

export default function SignerProfileScreen({
  route,
  navigation,
}: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useProfile(userId);
  return (
    <EditorLoader
      kind="profile"
      id={userId}
      title={t('profile.title')}
      record={query.data}
      query={query}
      offlineMessage={t('profile.offline')}
    >
      {(user) => (
        <ProfileForm
          user={user}
          onDone={() => navigation.goBack()}
        />
      )}
    </EditorLoader>
  );
}
