import { t } from 'i18next';

import { type Job, addressText } from '@psf/core';

import { CellText } from '@/components/table/CellText';
import type { Column } from '@/components/table/Table';
import { caseNumberText } from '@/lib/jobs/jobText';

import { DueCell, RecipientCell, StatusCell } from './jobCells';

interface Layout {
  /** The address goes under the recipient, for want of width. */
  isTall: boolean;
  isMailing: boolean;
  serverNames: ReadonlyMap<string, string>;
}

/** A sortable column's key is the name of its sort in the API. */
export function jobColumns({ isTall, isMailing, serverNames }: Layout) {
  const address: Column<Job> = {
    key: 'address',
    title: t('desk.column.address'),
    share: 1.6,
    cell: (job) => <CellText tone="muted">{addressText(job)}</CellText>,
  };
  const columns: Column<Job>[] = [
    {
      key: 'caseNumber',
      title: t('jobs.label.caseNumber'),
      width: isTall ? 128 : 144,
      isSortable: true,
      cell: ({ caseNumber }) => (
        <CellText tone={caseNumber ? 'strong' : 'muted'}>
          {caseNumberText(caseNumber)}
        </CellText>
      ),
    },
    {
      key: 'recipient',
      title: t('jobs.label.recipientName'),
      share: isTall ? 1.75 : 1.6,
      isSortable: true,
      cell: (job) => <RecipientCell {...{ job, isTall }} />,
    },
    ...(isTall ? [] : [address]),
    {
      key: 'client',
      title: t('jobs.label.clientId'),
      isSortable: true,
      cell: ({ clientName }) => (
        <CellText numberOfLines={isTall ? 2 : 1}>{clientName}</CellText>
      ),
    },
    {
      key: 'server',
      title: t('desk.column.server'),
      width: isTall ? 96 : undefined,
      share: 1.1,
      isSortable: true,
      cell: ({ assignedUserId: id }) => (
        <CellText
          tone={id ? 'strong' : 'warning'}
          numberOfLines={isTall ? 2 : 1}
        >
          {id ? serverNames.get(id) : t('jobs.unassigned')}
        </CellText>
      ),
    },
    {
      key: isMailing ? 'mailing' : 'dueDate',
      title: t(isMailing ? 'navigation.place.mailing' : 'desk.column.due'),
      width: isTall && !isMailing ? 80 : 144,
      // Its queue is in that order unless another is chosen.
      isSortable: !isMailing,
      cell: (job) => <DueCell {...{ job, isTall, isMailing }} />,
    },
    {
      key: 'attempts',
      title: t('desk.column.attempts'),
      width: isTall ? 80 : 98,
      isSortable: true,
      cell: ({ attemptCount }) => attemptCount,
    },
    {
      key: 'status',
      title: t('jobs.filterLabel'),
      width: 112,
      isSortable: true,
      cell: ({ status }) => <StatusCell status={status} />,
    },
  ];
  return columns;
}
