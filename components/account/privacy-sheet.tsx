import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/theme';

const TOPICS = [
  { name: 'free', icon: 'heart', tone: 'rose' },
  { name: 'stored', icon: 'file-tray-full', tone: 'blue' },
  { name: 'photos', icon: 'camera', tone: 'violet' },
  { name: 'students', icon: 'school', tone: 'teal' },
  { name: 'parents', icon: 'people', tone: 'clay' },
  { name: 'control', icon: 'key', tone: 'green' },
] as const;

export function PrivacySheet({
  tone,
  onClose,
}: {
  tone?: 'formal';
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  return (
    <BottomSheet visible title={t('privacy.title')} onClose={onClose}>
      {TOPICS.map((topic) => (
        <View key={topic.name} style={styles.topic}>
          <IconTile icon={topic.icon} tone={topic.tone} />
          <View style={styles.texts}>
            <AppText role="heading" variant="bodyStrong">
              {t(`privacy.${topic.name}.title`)}
            </AppText>
            <AppText color="muted">{t(`privacy.${topic.name}.text`, { context: tone })}</AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
