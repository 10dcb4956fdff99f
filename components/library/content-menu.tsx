import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import { useBlockAuthor, useReport, type ReportTarget } from '@/hooks/library/use-sheet-actions';
import type { Schema } from '@/lib/api/api-request';
import { getErrorText } from '@/lib/i18n/error-text';

import { ReportSheet } from './report-sheet';

/** A sheet or a comment whose menu is open. */
export type MenuTarget = ReportTarget & {
  author: Schema<'Author'>;
  isReported: boolean;
  onEdit: () => void;
  onDelete: () => void;
  onBlocked?: () => void;
};

type ContentMenuProps = { target: MenuTarget | undefined; onClose: () => void };

/** Edit and delete for the student's own content; report and block for anyone else's. */
export function ContentMenu({ target, onClose }: ContentMenuProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { accountId } = useAccount();
  const { showToast } = useToast();
  const report = useReport();
  const blockAuthor = useBlockAuthor();
  const [step, setStep] = useState<{ name: 'report' | 'block' | 'delete'; target: MenuTarget }>();

  function endStep(): void {
    setStep(undefined);
    report.reset();
  }

  function listActions(menuTarget: MenuTarget): MenuAction[] {
    const startStep = (name: 'report' | 'block' | 'delete') => () =>
      setStep({ name, target: menuTarget });
    if (menuTarget.author.id === accountId) {
      return [
        { icon: 'pencil', label: t('common:actions.edit'), onPress: menuTarget.onEdit },
        {
          icon: 'trash',
          label: t('common:actions.delete'),
          destructive: true,
          onPress: startStep('delete'),
        },
      ];
    }
    return [
      {
        icon: 'flag',
        label: t('report.action'),
        description: menuTarget.isReported ? t('report.alreadyReported') : undefined,
        onPress: startStep('report'),
      },
      {
        icon: 'ban',
        label: t('block.action', { name: menuTarget.author.display_name }),
        destructive: true,
        onPress: startStep('block'),
      },
    ];
  }

  function sendReport({ kind, id }: MenuTarget, reason: Schema<'ReportReason'>): void {
    const onSuccess = (): void => {
      endStep();
      showToast({ message: t('report.sent') });
    };
    report.mutate({ kind, id, reason }, { onSuccess });
  }

  function confirmBlock({ author, onBlocked }: MenuTarget): void {
    endStep();
    const onSuccess = (): void => {
      showToast({ message: t('block.done', { name: author.display_name }) });
      onBlocked?.();
    };
    blockAuthor.mutate(author.id, { onSuccess });
  }

  return (
    <>
      {target && (
        <ActionMenu
          visible
          title={t(`menuTitle.${target.kind}`)}
          actions={listActions(target)}
          onClose={onClose}
        />
      )}
      {step?.name === 'report' && (
        <ReportSheet
          kind={step.target.kind}
          isSending={report.isPending}
          error={report.error ? getErrorText(report.error) : undefined}
          onSubmit={(reason) => sendReport(step.target, reason)}
          onClose={endStep}
        />
      )}
      {step?.name === 'block' && (
        <ConfirmDialog
          visible
          destructive
          icon="ban"
          title={t('block.title', { name: step.target.author.display_name })}
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          onConfirm={() => confirmBlock(step.target)}
          onCancel={endStep}
        />
      )}
      {step?.name === 'delete' && (
        <ConfirmDialog
          visible
          destructive
          icon="trash"
          title={t(`delete.${step.target.kind}`)}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => {
            endStep();
            step.target.onDelete();
          }}
          onCancel={endStep}
        />
      )}
    </>
  );
}
