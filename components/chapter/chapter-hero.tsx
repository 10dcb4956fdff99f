import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { countCardsByBox, LAST_BOX } from '@/lib/chapter/flashcard-schedule';
import type { Chapter, Flashcard } from '@/lib/chapter/types';

type ChapterHeroProps = { chapter: Chapter; cards: readonly Flashcard[] };

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 48;
const MIN_BAR_OPACITY = 0.25;

function BoxChart({ cards, tone }: { cards: readonly Flashcard[]; tone: ToneName }): ReactElement {
  const { t } = useTranslation('chapter');
  const { tones } = useTheme();
  const counts = countCardsByBox(cards);
  const maxCount = Math.max(...counts);
  const description = counts.map((count, index) => t('boxes.count', { count, box: index + 1 }));

  return (
    <View accessible role="img" aria-label={description.join(', ')} style={styles.chart}>
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View key={index} style={styles.column}>
            <AppText variant="chip" color={tone} align="center">
              {count}
            </AppText>
            <View
              style={[
                styles.bar,
                {
                  height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount,
                  opacity: MIN_BAR_OPACITY + ((1 - MIN_BAR_OPACITY) * index) / (LAST_BOX - 1),
                  backgroundColor: tones[tone].foreground,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <AppText variant="supporting" color={tone}>
          {t('boxes.first')}
        </AppText>
        <AppText variant="supporting" color={tone}>
          {t('boxes.last')}
        </AppText>
      </View>
    </View>
  );
}

/** A longer title is set smaller, so that the workshops stay in view. */
const MAX_LARGE_TITLE_LENGTH = 45;

/** The chapter's title in its subject's colour, over the number of cards in each box. */
export function ChapterHero({ chapter, cards }: ChapterHeroProps): ReactElement {
  const { label, tone, icon } = getSubjectAppearance(chapter.subject);
  return (
    <Card tone={tone} style={styles.hero}>
      <View style={styles.subjectRow}>
        <Icon name={icon} size={17} color={tone} />
        <AppText variant="overline" color={tone} style={styles.subject}>
          {label}
        </AppText>
      </View>
      <AppText
        role="heading"
        variant={chapter.title.length > MAX_LARGE_TITLE_LENGTH ? 'hero' : 'title'}
      >
        {chapter.title}
      </AppText>
      {cards.length > 0 && <BoxChart cards={cards} tone={tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6, padding: 18, borderRadius: RADII.hero },
  subjectRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subject: { flex: 1 },
  chart: { gap: SPACING.sm, marginTop: SPACING.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, gap: 2 },
  bar: { borderRadius: 8 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
