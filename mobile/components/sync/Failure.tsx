import type { ComponentProps, ComponentType } from 'react';

import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import { ApiError, isUnconfirmed } from '@/lib/api/apiError';

export const isUnreachable = (error: unknown) =>
  error instanceof ApiError && error.kind === 'unavailable';

/** The cause of a failed call, in the backend's words where it gave any. */
export function failureText(error: unknown): string {
  const isLockedOut =
    error instanceof ApiError && error.problem?.code === 'tooManyLogins';
  if (isUnreachable(error) && !isLockedOut)
    return t('common.failure.unreachable');
  return error instanceof Error ? error.message : t('common.crash.title');
}

interface FailureBannerProps {
  error: unknown;
  /** What did not happen. */
  title?: string;
}

/** Says why a change did not go through, or that it may have. Draws nothing with no error. */
export function FailureBanner({ error, title }: FailureBannerProps) {
  const { t } = useTranslation();
  if (!error) return null;
  if (isUnconfirmed(error)) {
    return (
      <Banner
        variant="danger"
        title={t('common.failure.unconfirmed')}
        detail={t('common.failure.unconfirmedDetail')}
      />
    );
  }
  return (
    <Banner
      variant="danger"
      title={title ?? t('common.failure.notSaved')}
      detail={failureText(error)}
    />
  );
}

interface FailureNoticeProps {
  error: unknown;
  /** Shown when the backend cannot be reached. */
  offlineMessage?: string;
  onRetry: () => void;
  /** Draws it, for content that has only a part of its screen. */
  Shape?: ComponentType<ComponentProps<typeof Notice>>;
}

/** Stands in for content that did not load. */
export function FailureNotice({
  error,
  offlineMessage,
  onRetry,
  Shape = Notice,
}: FailureNoticeProps) {
  const { t } = useTranslation();
  return (
    <Shape
      message={
        isUnreachable(error)
          ? (offlineMessage ?? t('common.failure.needsConnection'))
          : failureText(error)
      }
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
