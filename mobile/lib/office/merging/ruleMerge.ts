import { t } from 'i18next';

import { type VisitWindow, questionKey } from '@psf/core';

import { fieldLabel, flagLabel } from '@/lib/attempts/wording';
import { windowText } from '@/lib/utils/diligenceText';
import { weekdayName } from '@/lib/utils/timeText';

import {
  DILIGENCE_FIGURES,
  type WindowName,
  diligenceValuesOf,
  toDiligence,
} from '../ruleDiligence';
import type { RuleValues } from '../ruleForm';
import { rulePlace } from '../ruleText';
import { linesPart, listPart } from './lists';
import { formMerge, valuePart } from './merge';

const DILIGENCE = ['diligence'];
const REQUIRED = ['requiredFields'];

const windowsText = (windows: Partial<RuleValues>) =>
  toDiligence({ ...diligenceValuesOf(), ...windows })
    ?.windows?.map(windowText)
    .join() ?? '';

/** `nameOf` names a client by id. */
export function ruleMerge(nameOf: (id: string) => string) {
  const labels = t('rules.label', { returnObjects: true });
  return formMerge<RuleValues>(labels, [
    // A county is only of its own state.
    valuePart<RuleValues>(['state', 'county'], {
      label: t('merging.place'),
      text: rulePlace,
    }),
    valuePart(['clientId'], {
      label: labels.clientId,
      text: ({ clientId: id }) => (id ? nameOf(id) : t('rules.anyClient')),
    }),
    valuePart(['appliesTo'], {
      label: labels.appliesTo,
      text: ({ appliesTo }) => t(`rules.target.${appliesTo}`),
    }),
    ...DILIGENCE_FIGURES.map((figure) =>
      valuePart<RuleValues>([figure], {
        label: labels[figure],
        sources: DILIGENCE,
      })
    ),
    listPart('fields', {
      label: t('rules.section.fields'),
      text: fieldLabel,
      sources: REQUIRED,
    }),
    linesPart('questions', {
      label: labels.questions,
      keyOf: questionKey,
      sources: REQUIRED,
    }),
    listPart('noServiceDays', {
      label: labels.noServiceDays,
      text: weekdayName,
    }),
    listPart('exceptions', { label: labels.exceptions, text: flagLabel }),
    listPart('mustBeYes', { label: labels.mustBeYes, text: fieldLabel }),
    listPart('readyWindows', {
      label: labels.readyWindows,
      text: (name: WindowName) => windowsText({ readyWindows: [name] }),
      sources: DILIGENCE,
    }),
    listPart('ownWindows', {
      label: labels.ownWindows,
      text: (window: VisitWindow) => windowsText({ ownWindows: [window] }),
      isTyped: true,
      sources: DILIGENCE,
    }),
  ]);
}
