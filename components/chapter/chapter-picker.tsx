import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { getSubjectAppearance } from '@/constants/subjects';
import type { TestChapter } from '@/hooks/chapter/use-test-chapter';

type ChapterPickerProps = TestChapter & { visible: boolean; onClose: () => void };

export function ChapterPicker({
  visible,
  candidates,
  linkedChapter,
  linkChapter,
  openNewChapter,
  onClose,
}: ChapterPickerProps): ReactElement {
  const { t } = useTranslation('chapter');
  const actions: MenuAction[] = candidates.map(({ id, title, subject }) => {
    const { label, icon } = getSubjectAppearance(subject);
    const selected = id === linkedChapter?.id;
    return { label: title, description: label, icon, selected, onPress: () => linkChapter(id) };
  });
  actions.push({ label: t('link.create'), icon: 'add', onPress: openNewChapter });
  if (linkedChapter) {
    const onPress = (): void => linkChapter(null);
    actions.push({ label: t('link.remove'), icon: 'unlink', destructive: true, onPress });
  }
  return (
    <ActionMenu visible={visible} title={t('link.choose')} actions={actions} onClose={onClose} />
  );
}
