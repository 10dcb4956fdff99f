import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SectionHeader } from '@/components/ui/section-header';
import type { Schema } from '@/lib/api/api-request';

import { StudentCard } from './student-card';
import { SubjectSummaries } from './subject-summaries';

type LinkedStudentViewProps = {
  student: Schema<'StudentSummary'>;
  isUnlinking: boolean;
  onUnlink: () => void;
};

export function LinkedStudentView({
  student,
  isUnlinking,
  onUnlink,
}: LinkedStudentViewProps): ReactElement {
  const { t } = useTranslation(['parent', 'progress']);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = student.display_name;
  return (
    <>
      <StudentCard student={student} />
      <SectionHeader title={t('progress:subjects.title')} />
      <SubjectSummaries subjects={student.subjects} />
      <Button
        variant="plain"
        icon="unlink"
        label={t('unlink.action', { name })}
        loading={isUnlinking}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="unlink"
        title={t('unlink.title', { name })}
        message={t('unlink.message')}
        confirmLabel={t('unlink.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          onUnlink();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
