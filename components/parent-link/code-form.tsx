import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SubmitFooter } from '@/components/account/submit-footer';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { SPACING } from '@/constants/theme';
import { createRequestSubmit } from '@/lib/account/request-submit';
import { hasParentCodeLength } from '@/lib/parent-link/parent-code';

type CodeFormProps = {
  /** Once a child is linked, the button shows only after something is typed. */
  hasLinkedStudent: boolean;
  onRedeem: (typedCode: string) => Promise<void>;
};

export function CodeForm({ hasLinkedStudent, onRedeem }: CodeFormProps): ReactElement {
  const { t } = useTranslation('parent');
  const form = useForm({ defaultValues: { code: '' } });
  const { isDirty } = form.formState;
  const submitCode = createRequestSubmit(form, {
    tone: 'formal',
    fieldsByErrorCode: { parent_code_invalid: 'code' },
    async sendRequest({ code }) {
      await onRedeem(code);
      Keyboard.dismiss();
      form.resetField('code');
    },
  });
  return (
    <Card style={styles.card}>
      <FormTextField
        control={form.control}
        name="code"
        label={t(hasLinkedStudent ? 'code.anotherLabel' : 'code.label')}
        placeholder={t('code.placeholder')}
        rules={{ validate: (code) => hasParentCodeLength(code) || t('code.required') }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      {(isDirty || !hasLinkedStudent) && (
        <SubmitFooter control={form.control} label={t('code.submit')} onSubmit={submitCode} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
