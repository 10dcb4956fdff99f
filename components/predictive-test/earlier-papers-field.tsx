import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/photo/media-image';
import { CheckMark } from '@/components/ui/checkbox';
import { ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type EarlierPapersFieldProps = {
  urls: readonly string[];
  selectedUrls: readonly string[];
  /** Whether the limit of photos is reached, which leaves only unticking. */
  isFull: boolean;
  onToggle: (url: string) => void;
};

export function EarlierPapersField({
  urls,
  selectedUrls,
  isFull,
  onToggle,
}: EarlierPapersFieldProps): ReactElement {
  const { t } = useTranslation('predictive');
  const styles = useStyles();
  return (
    <Field label={t('setup.earlier')} hint={t('setup.earlierHint')}>
      <ChipRow scrollable>
        {urls.map((url, index) => {
          const isSelected = selectedUrls.includes(url);
          const label = t('setup.earlierPhoto', { position: index + 1 });
          return (
            <PressableScale
              key={url}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              disabled={isFull && !isSelected}
              style={[styles.frame, isSelected && styles.selectedFrame]}
              onPress={() => onToggle(url)}
            >
              <MediaImage url={url} label={label} contentFit="cover" style={styles.image} />
              <View style={styles.check}>
                <CheckMark checked={isSelected} />
              </View>
            </PressableScale>
          );
        })}
      </ChipRow>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: { padding: 2, borderRadius: RADII.card, borderWidth: 2, borderColor: colors.divider },
    selectedFrame: { borderColor: colors.primary },
    image: { width: 96, height: 128 },
    check: {
      position: 'absolute',
      top: SPACING.sm,
      right: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
  }),
);
