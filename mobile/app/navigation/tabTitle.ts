import { type ParseKeys, t } from 'i18next';

import type { Routes } from '@/app/routes';
import { type Shown, placeOf } from '@/lib/office/places';

/** For the screens that are not among the sidebar's places. */
const TITLES: Record<string, ParseKeys | undefined> = {
  AttemptHistory: 'navigation.screen.attempts',
  AttemptRecord: 'history.record.title',
  AwaitedProofs: 'awaitedProofs.title',
  ChangePassword: 'settings.password.title',
  CorrectAttempt: 'amendments.correct.title',
  EarlierProof: 'proofs.versions.one',
  FileAttempt: 'navigation.place.unmatched',
  JobDetail: 'jobs.detail.title',
  JobEditor: 'office.job.edit',
  Mailings: 'mailings.title',
  MakeJob: 'navigation.place.newJob',
  MoveAttempt: 'amendments.move.screen',
  NewAttempt: 'navigation.screen.newAttempt',
  NotFound: 'navigation.notFound.title',
  PhotoHistory: 'navigation.screen.photos',
  Profile: 'profile.title',
  Proof: 'proofs.title',
  Proofs: 'proofs.list.title',
  RecordMailing: 'mailings.title',
  RuleEditor: 'navigation.screen.rule',
  SignProof: 'proofs.title',
  StarterRules: 'rules.starters.title',
  Timeline: 'timeline.title',
  UnmatchedAttempt: 'navigation.place.unmatched',
  Unsent: 'navigation.screen.unsent',
  Wording: 'wordings.title',
} satisfies { [Name in keyof Routes]?: ParseKeys };

/** Names the kind of screen only, since a browser keeps titles in its history. */
export function tabTitle(shown: Shown | undefined) {
  const app = t('common.appName');
  const place = shown && placeOf(shown);
  const key = place
    ? (`navigation.place.${place.id}` as const)
    : TITLES[shown?.name ?? ''];
  return key ? t('navigation.tabTitle', { screen: t(key), app }) : app;
}
