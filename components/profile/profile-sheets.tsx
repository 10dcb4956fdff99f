import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField, RecoveryEmailField } from '@/components/account/account-fields';
import { GradePicker } from '@/components/account/grade-picker';
import { SubjectListField } from '@/components/account/subject-list-field';
import { FormSheet } from '@/components/ui/form-sheet';
import type { Profile, ProfilePatch } from '@/lib/account/profile-collection';

type ProfileSheetProps = {
  profile: Profile;
  onSave: (patch: ProfilePatch) => Promise<boolean>;
  onClose: () => void;
};

export function NicknameSheet({ profile, onSave, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const form = useForm({ defaultValues: { nickname: profile.display_name } });
  return (
    <FormSheet
      form={form}
      title={t('nickname.edit')}
      onSubmit={({ nickname }) => onSave({ display_name: nickname.trim() })}
      onClose={onClose}
    >
      <DisplayNameField autoFocus control={form.control} name="nickname" />
    </FormSheet>
  );
}

export function GradeSheet({ profile, onSave, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const form = useForm({ defaultValues: { grade: profile.grade ?? undefined } });
  return (
    <FormSheet form={form} title={t('changeGrade')} onSubmit={onSave} onClose={onClose}>
      <Controller
        control={form.control}
        name="grade"
        render={({ field }) => <GradePicker value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}

export function SubjectsSheet({ profile, onSave, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { subjects: profile.subjects } });
  return (
    <FormSheet form={form} title={t('signUp.subjects.title')} onSubmit={onSave} onClose={onClose}>
      <SubjectListField control={form.control} name="subjects" />
    </FormSheet>
  );
}

export function RecoveryEmailSheet({
  profile,
  tone,
  onSave,
  onClose,
}: ProfileSheetProps & { tone?: 'formal' }): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { address: profile.recovery_email ?? '' } });
  return (
    <FormSheet
      form={form}
      title={t('recoveryEmail.label')}
      onSubmit={({ address }) => onSave({ recovery_email: address.trim() || null })}
      onClose={onClose}
    >
      <RecoveryEmailField
        autoFocus
        control={form.control}
        name="address"
        tone={tone}
        label={t('recoveryEmail.address')}
      />
    </FormSheet>
  );
}
