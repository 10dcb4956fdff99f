import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import type { IconName } from '@/constants/icons';
import { SPACING, type ToneName } from '@/constants/theme';
import { formatWorkshopCaption, type Workshop } from '@/lib/chapter/chapter-labels';
import type { StudySet } from '@/lib/chapter/types';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { useColumnCount } from './use-column-count';

type WorkshopTilesProps = {
  studySet: StudySet;
  today: CalendarDate;
  onOpenWorkshop: (workshop: Workshop) => void;
};

const TILES: { workshop: Workshop; icon: IconName; tone: ToneName }[] = [
  { workshop: 'flashcards', icon: 'albums', tone: 'blue' },
  { workshop: 'quiz', icon: 'help-circle', tone: 'violet' },
  { workshop: 'exercises', icon: 'create', tone: 'teal' },
  { workshop: 'predictiveTest', icon: 'sparkles', tone: 'ochre' },
];

export function WorkshopTiles({
  studySet,
  today,
  onOpenWorkshop,
}: WorkshopTilesProps): ReactElement {
  const { t } = useTranslation('chapter');
  const isGrid = useColumnCount() > 1;
  return (
    <View style={[styles.tiles, isGrid && styles.grid]}>
      {TILES.map(({ workshop, icon, tone }) => {
        const title = t(`workshops.${workshop}`);
        const caption = formatWorkshopCaption(workshop, studySet, today);
        return (
          <Card
            key={workshop}
            aria-label={`${title}, ${caption}`}
            onPress={() => onOpenWorkshop(workshop)}
            style={[styles.tile, isGrid && styles.halfWidth]}
          >
            <IconTile icon={icon} tone={tone} />
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="supporting" color="muted">
              {caption}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { padding: 14 },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  title: { marginTop: SPACING.sm },
});
