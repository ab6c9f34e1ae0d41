import { t } from 'i18next';

import type { FormProblem, NumberRange } from '@psf/core';

import type { AttemptState } from './attemptController';
import type { FieldName } from './formCheck';
import { fieldLabel } from './wording';

const MAX_LISTED = 3;

const rangeText = ({ min, max, example }: NumberRange) =>
  min === 0
    ? t('attempts.error.numberUpTo', { max, example })
    : t('attempts.error.numberBetween', { min, max, example });

/** The line under a field. */
export function errorText(problem: FormProblem, isEdit = false): string {
  switch (problem.part) {
    case 'fix':
      if (isEdit) return t('attempts.error.fix.inEdit');
      return t(`attempts.error.fix.${problem.code}`);
    case 'time':
      return t(`attempts.error.time.${problem.code}`);
    case 'photos':
      return t('attempts.error.photos', { count: problem.count });
    case 'answer':
    case 'statement':
    case 'hazard':
    case 'typedAddress':
      if (problem.code === 'partialZip' || problem.code === 'invalidZip') {
        return t('attempts.error.zip');
      }
      if (problem.code === 'outOfRange') return rangeText(problem.range);
      return problem.code === 'tooLong'
        ? t('attempts.error.tooLong', { count: problem.excess })
        : t(`attempts.error.answer.${problem.code}`);
    default:
      return t(`attempts.error.${problem.part}`);
  }
}

const isUnfinished = ({ code }: FormProblem) =>
  ['missing', 'unexplained', 'imprecise', 'partialZip'].includes(code);

/** An invalid value shows its error at once, and an unfinished one only after Save. */
export function fieldError(state: AttemptState, name: FieldName) {
  const problem = state.problems.find((found) => found.name === name);
  const isShown = problem && (state.blockedSaves > 0 || !isUnfinished(problem));
  return isShown ? errorText(problem, state.isEdit) : undefined;
}

function shortName(problem: FormProblem): string {
  if (problem.part === 'answer') return fieldLabel(problem.field);
  if (problem.part === 'typedAddress')
    return t(`attempts.address.label.${problem.field}`);
  if (problem.part === 'photos') {
    return t('attempts.needed.photos', { count: problem.count });
  }
  const name = problem.code === 'imprecise' ? 'betterFix' : problem.part;
  return t(`attempts.needed.${name}`);
}

/** The line above Save. It is kept short to leave room for the keyboard. */
export function missingSummary(
  { problems, missingPermission }: AttemptState,
  maxListed = MAX_LISTED
) {
  if (missingPermission)
    return t(`attempts.needed.${missingPermission}Permission`);
  if (problems.length === 0) return t('attempts.needed.nothing');

  const names = [...new Set(problems.map(shortName))];
  const list = names.slice(0, maxListed).join(', ');
  return names.length > maxListed
    ? t('attempts.needed.listAndMore', {
        list,
        count: names.length - maxListed,
      })
    : t('attempts.needed.list', { list });
}

/** "1 of 2 taken", and past the minimum "3 taken". */
export function photoCountText({ draft, plan }: AttemptState): string {
  const count = draft.photos.length;
  const min = plan.minPhotos.value;
  return min > 0 && count <= min
    ? t('attempts.photos.count', { count, min })
    : t('attempts.photos.countPastMin', { count });
}
