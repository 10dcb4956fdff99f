import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import type { Schema } from '@/lib/api/api-request';

/** One badge for each reason given, with how many students gave it. */
export function ReportBadges({
  reasons,
}: {
  reasons: Schema<'ReportReasonList'>;
}): ReactElement | null {
  const { t } = useTranslation('moderation');
  if (reasons.length === 0) return null;
  return (
    <View style={styles.badges}>
      {[...new Set(reasons)].map((reason) => (
        <Badge
          key={reason}
          tone="danger"
          icon="flag"
          label={`${t(`reasons.${reason}`)} · ${reasons.filter((other) => other === reason).length}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
