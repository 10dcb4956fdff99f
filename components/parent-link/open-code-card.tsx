import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { formatLongDate, formatTime } from '@/lib/dates/format-date';
import type { WallClockDateTime } from '@/lib/dates/time-zone';
import { formatParentCode } from '@/lib/parent-link/parent-code';

type OpenCodeCardProps = {
  code: string;
  expiry: WallClockDateTime;
  onCopy: () => void;
  onShare: () => void;
  onMail: () => void;
  onCancel: () => void;
};

export function OpenCodeCard({
  code,
  expiry,
  onCopy,
  onShare,
  onMail,
  onCancel,
}: OpenCodeCardProps): ReactElement {
  const { t } = useTranslation('profile');
  const buttonProps = { compact: true, variant: 'inverse', style: styles.button } as const;
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="overline" color="onPrimary" style={styles.title}>
          {t('parents.codeTitle')}
        </AppText>
        <IconButton
          variant="plain"
          color="onPrimary"
          icon="trash-outline"
          label={t('parents.cancelCode')}
          onPress={onCancel}
        />
      </View>
      <AppText
        selectable
        variant="display"
        color="onPrimary"
        align="center"
        aria-label={t('parents.codeLabel', { characters: [...code].join(' ') })}
      >
        {formatParentCode(code)}
      </AppText>
      <AppText variant="supporting" color="onPrimary" align="center">
        {t('parents.expiry', { date: formatLongDate(expiry.date), time: formatTime(expiry.time) })}
      </AppText>
      <View style={styles.buttons}>
        <Button {...buttonProps} label={t('parents.copy')} onPress={onCopy} />
        <Button {...buttonProps} label={t('parents.share')} onPress={onShare} />
        <Button {...buttonProps} label={t('parents.mail')} onPress={onMail} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
