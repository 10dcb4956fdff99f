import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import type { UnsentEdits } from '@/hooks/sync/use-unsent-edits';
import { getErrorCodeText } from '@/lib/i18n/error-text';
import { isRefused } from '@/lib/sync/queued-edit';

const MAX_LISTED_EDIT_COUNT = 20;

type UnsentEditsSheetProps = UnsentEdits & {
  isOnline: boolean;
  onCorrect: (route: string) => void;
  onClose: () => void;
};

export function UnsentEditsSheet(props: UnsentEditsSheetProps): ReactElement {
  const { edits, describeEdit, discardEdit, retryEdits, isOnline, onCorrect, onClose } = props;
  const { t } = useTranslation('sync');
  const hiddenEditCount = edits.length - MAX_LISTED_EDIT_COUNT;

  return (
    <BottomSheet
      visible
      title={t('sheet.title')}
      subtitle={t(edits.some(isRefused) ? 'sheet.refusalExplanation' : 'sheet.explanation')}
      onClose={onClose}
      footer={
        isOnline && <Button label={t('sheet.sendNow')} variant="tinted" onPress={retryEdits} />
      }
    >
      <View style={styles.stack}>
        {edits.slice(0, MAX_LISTED_EDIT_COUNT).map((edit) => {
          const { label, route } = describeEdit(edit);
          if (edit.refusalCode === undefined) {
            return (
              <CardRow
                key={edit.id}
                icon="cloud-upload-outline"
                title={label}
                subtitle={t('sheet.waiting')}
              />
            );
          }
          return (
            <Card key={edit.id} style={styles.stack}>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="supporting" color="danger">
                {getErrorCodeText(edit.refusalCode)}
              </AppText>
              <View style={styles.actions}>
                <Button
                  compact
                  label={t('sheet.correct')}
                  style={styles.action}
                  onPress={() => onCorrect(route)}
                />
                <Button
                  compact
                  variant="danger"
                  label={t('sheet.discard')}
                  style={styles.action}
                  onPress={() => discardEdit(edit.id)}
                />
              </View>
            </Card>
          );
        })}
        {hiddenEditCount > 0 && (
          <AppText color="muted" align="center">
            {t('sheet.more', { count: hiddenEditCount })}
          </AppText>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
