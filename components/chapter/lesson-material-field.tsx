import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoListField } from '@/components/photo/photo-list-field';
import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { CardRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import type { PdfFiles } from '@/hooks/chapter/use-lesson-material';
import {
  listFilledSources,
  MATERIAL_SOURCES,
  type LessonMaterial,
  type MaterialSource,
} from '@/lib/chapter/lesson-material';
import { MAX_LESSON_LENGTH, MAX_PAGE_COUNT } from '@/lib/chapter/limits';
import type { LocalFile } from '@/lib/device/file-store';
import { getErrorText } from '@/lib/i18n/error-text';

type LessonMaterialFieldProps = PdfFiles & {
  material: LessonMaterial;
  maxPhotoCount: number;
  onChange: (material: LessonMaterial) => void;
};

type PdfFieldProps = PdfFiles & {
  pdf: LocalFile | null;
  onChange: (pdf: LocalFile | null) => void;
};

const SOURCE_ICONS: Record<MaterialSource, IconName> = {
  photos: 'camera-outline',
  pdf: 'document-outline',
  text: 'text-outline',
};

function PdfField({ pdf, onChange, pickPdf, deletePdf }: PdfFieldProps): ReactElement {
  const { t } = useTranslation('chapter');
  const [error, setError] = useState<string>();

  function choosePdf(): void {
    setError(undefined);
    pickPdf().then(onChange, (pickError) => setError(getErrorText(pickError)));
  }

  function removePdf(file: LocalFile): void {
    onChange(null);
    void deletePdf(file);
  }

  return (
    <Field hint={t('material.pdfHint', { count: MAX_PAGE_COUNT })} error={error}>
      {pdf ? (
        <CardRow
          icon="document"
          tone="danger"
          title={pdf.name}
          trailing={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('material.removePdf')}
              onPress={() => removePdf(pdf)}
            />
          }
        />
      ) : (
        <CardRow icon="document-attach" title={t('material.choosePdf')} onPress={choosePdf} />
      )}
    </Field>
  );
}

/** Photos, a PDF and typed text. They add up, so each source that holds something is ticked. */
export function LessonMaterialField({
  material,
  maxPhotoCount,
  onChange,
  ...pdfFiles
}: LessonMaterialFieldProps): ReactElement {
  const { t } = useTranslation('chapter');
  const filledSources = listFilledSources(material);
  const [source, setSource] = useState(filledSources.at(0) ?? 'photos');
  const excessLength = material.text.length - MAX_LESSON_LENGTH;

  return (
    <View style={styles.field}>
      <ChipGroup
        label={t('material.label')}
        value={source}
        onChange={setSource}
        options={MATERIAL_SOURCES.map((value) => ({
          value,
          label: t(`material.sources.${value}`),
          icon: filledSources.includes(value) ? 'checkmark-circle' : SOURCE_ICONS[value],
        }))}
      />
      {source === 'photos' && (
        <PhotoListField
          label={t('material.photos')}
          hint={t('material.photosHint', { count: maxPhotoCount })}
          photos={material.photos}
          maxCount={maxPhotoCount}
          onChange={(photos) => onChange({ ...material, photos })}
        />
      )}
      {source === 'pdf' && (
        <PdfField
          {...pdfFiles}
          pdf={material.pdf}
          onChange={(pdf) => onChange({ ...material, pdf })}
        />
      )}
      {source === 'text' && (
        <TextField
          multiline
          label={t('material.text')}
          placeholder={t('material.textPlaceholder')}
          hint={t('material.textHint')}
          error={excessLength > 0 ? t('material.textTooLong', { count: excessLength }) : undefined}
          value={material.text}
          onChangeText={(text) => onChange({ ...material, text })}
          style={styles.lessonText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.lg },
  lessonText: { height: 200 },
});
