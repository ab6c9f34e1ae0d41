import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { SkipDialog } from '@/components/sync/SkipDialog';
import { useRoleNotice } from '@/components/sync/useRoleNotice';
import { FullPageNotice } from '@/components/ui/FullPageNotice';
import { Spinner } from '@/components/ui/Spinner';
import { showConfirmation } from '@/components/ui/toast';
import { useUnsavedFormsWarning } from '@/lib/hooks/office/useUnsavedForms';
import { useSharedFileSweep } from '@/lib/hooks/proofs/useSharing';
import { useOnPasswordChanged } from '@/lib/hooks/useOnPasswordChanged';
import { useSession } from '@/lib/hooks/useSession';

import { FieldNavigator } from './navigation/FieldNavigator';
import { reloadApp } from './navigation/loadOffice';
import { useNavigatorRole } from './navigation/useNavigatorRole';
import { useOffice } from './navigation/useOffice';
import { useOpenedLink } from './navigation/useOpenedLink';
import { useResume } from './navigation/useResume';

function Waiting() {
  return (
    <View
      role="main"
      className="flex-1 justify-center bg-page"
    >
      <Spinner />
    </View>
  );
}

/** Each is keyed by user: a browser's history must not bring back the last one's screens. */
function Navigator() {
  const { t } = useTranslation();
  const { phase, user, continueAs } = useSession();
  const opened = useOpenedLink();
  const { role, onScreen } = useNavigatorRole(phase === 'ready' ? user : null);
  const office = useOffice((user ?? continueAs)?.role === 'coordinator');
  const isResuming = useResume(opened.link !== null);

  if (isResuming) return <Waiting />;
  if (!user || role !== 'coordinator') {
    return (
      <FieldNavigator
        key={user?.id}
        phase={phase}
        link={opened.link}
        onScreen={onScreen}
      />
    );
  }
  if (!office) return <Waiting />;
  if (office === 'failed') {
    return (
      <FullPageNotice
        message={t('navigation.notLoaded.title')}
        detail={t('navigation.notLoaded.detail')}
        action={
          reloadApp && {
            label: t('navigation.notLoaded.action'),
            onPress: reloadApp,
          }
        }
      />
    );
  }
  return (
    <office.OfficeNavigator
      key={user.id}
      userId={user.id}
      onScreen={onScreen}
      {...opened}
    />
  );
}

export function RootNavigator() {
  const { t } = useTranslation();
  const { user } = useSession();
  useUnsavedFormsWarning();
  useRoleNotice(user);
  useSharedFileSweep(user?.id);
  useOnPasswordChanged(() => showConfirmation(t('settings.password.changed')));
  return (
    <>
      <Navigator />
      <SkipDialog />
    </>
  );
}
