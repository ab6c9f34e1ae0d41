import { useState } from 'react';

import { Linking } from 'react-native';

import { useTranslation } from 'react-i18next';

import { ErrorLine } from '@/components/ui/Field';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsDesk } from '@/lib/hooks/useIsDesk';

/** Opens in the browser, or in a new tab. The app itself fetches nothing. */
export function OutsideLink({ label, url }: { label: string; url: string }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const height = useIsDesk() ? 'min-h-8' : 'min-h-12';
  return (
    <>
      <Pressable
        role="link"
        href={url}
        className={`${height} max-w-full justify-center self-start active:opacity-70`}
        onPress={() =>
          void Linking.openURL(url).catch(() => setHasFailed(true))
        }
      >
        <Text
          variant="value"
          tone="accent"
          className="underline"
        >
          {label}
        </Text>
      </Pressable>
      {hasFailed && (
        <ErrorLine>{`${t('addressFiles.advice.linkFailed')} ${url}`}</ErrorLine>
      )}
    </>
  );
}
