import type { Grade } from '@/constants/grades';
import type { IconName } from '@/constants/icons';
import { SUBJECT_TONE_NAMES, type SubjectToneName } from '@/constants/theme';
import { foldText } from '@/lib/text/fold-text';

export const MAX_SUBJECT_LENGTH = 60;

export type SubjectAppearance = {
  /** Short name for chips and cards: "Histoire-Géo". */
  label: string;
  /** Name for a cell of the week grid: "HG". */
  abbreviation: string;
  tone: SubjectToneName;
  icon: IconName;
};

type CatalogRow = [
  name: string,
  label: string,
  abbreviation: string,
  tone: SubjectToneName,
  icon: IconName,
  aliases?: string[],
];

// prettier-ignore
const CATALOG_ROWS: CatalogRow[] = [
  ['Français', 'Français', 'Fr.', 'rose', 'book', ['lettres', 'littérature']],
  ['Mathématiques', 'Maths', 'Maths', 'blue', 'calculator', ['math', 'mathématique', 'algèbre', 'géométrie']],
  ['Histoire-Géographie', 'Histoire-Géo', 'HG', 'clay', 'earth', ['histoire', 'hist', 'géographie', 'géo']],
  ['EMC', 'EMC', 'EMC', 'clay', 'people', ['enseignement moral et civique', 'éducation civique']],
  ['Anglais', 'Anglais', 'Angl.', 'teal', 'chatbubbles', ['english']],
  ['Espagnol', 'Espagnol', 'Esp.', 'ochre', 'chatbubbles'],
  ['Allemand', 'Allemand', 'All.', 'ochre', 'chatbubbles'],
  ['Italien', 'Italien', 'Ital.', 'ochre', 'chatbubbles'],
  ['Latin', 'Latin', 'Latin', 'ochre', 'library', ['grec', 'LCA']],
  ['SVT', 'SVT', 'SVT', 'green', 'leaf', ['sciences de la vie et de la terre', 'biologie']],
  ['Physique-Chimie', 'Physique-Chimie', 'PC', 'violet', 'flask', ['physique', 'chimie', 'sciences physiques']],
  ['Technologie', 'Techno', 'Techno', 'slate', 'construct'],
  ['EPS', 'EPS', 'EPS', 'slate', 'basketball', ['sport', 'éducation physique', 'éd physique']],
  ['Arts plastiques', 'Arts plastiques', 'Arts', 'rose', 'color-palette', ['dessin']],
  ['Éducation musicale', 'Musique', 'Mus.', 'violet', 'musical-notes'],
  ['SES', 'SES', 'SES', 'ochre', 'stats-chart', ['économie', 'sciences économiques']],
  ['SNT', 'SNT', 'SNT', 'teal', 'hardware-chip'],
  ['NSI', 'NSI', 'NSI', 'teal', 'code-slash', ['informatique']],
  ['Philosophie', 'Philo', 'Philo', 'rose', 'bulb'],
  ['Enseignement scientifique', 'Ens. scientifique', 'Sci.', 'green', 'planet', ['sciences']],
  ['HGGSP', 'HGGSP', 'HGGSP', 'clay', 'map', ['géopolitique']],
  ['Vie de classe', 'Vie de classe', 'VDC', 'slate', 'school'],
];

const CATALOG = CATALOG_ROWS.map(([name, label, abbreviation, tone, icon, aliases = []]) => ({
  name,
  appearance: { label, abbreviation, tone, icon },
  spellings: [name, label, abbreviation, ...aliases].map(foldText),
}));

/** Longest first, so that "éducation physique" is tried before "physique". */
const SPELLINGS = CATALOG.flatMap(({ appearance, spellings }) =>
  spellings.map((spelling) => ({ spelling, appearance })),
).sort((first, second) => second.spelling.length - first.spelling.length);

const FALLBACK_ICONS: IconName[] = ['bookmark', 'star', 'shapes', 'compass', 'extension-puzzle'];
const MAX_ABBREVIATION_LENGTH = 5;

export const CANONICAL_SUBJECTS: readonly string[] = CATALOG.map(({ name }) => name);

const CORE_SUBJECTS = ['Histoire-Géographie', 'EMC', 'Anglais', 'EPS'];
const FIRST_YEAR_SUBJECTS = [
  'Français',
  'Mathématiques',
  ...CORE_SUBJECTS,
  'SVT',
  'Physique-Chimie',
  'Arts plastiques',
  'Éducation musicale',
];
const MIDDLE_SCHOOL_SUBJECTS = [...FIRST_YEAR_SUBJECTS, 'Espagnol', 'Technologie'];
const HIGH_SCHOOL_SUBJECTS = ['Mathématiques', ...CORE_SUBJECTS, 'Espagnol'];

export const DEFAULT_SUBJECTS_BY_GRADE: Record<Grade, readonly string[]> = {
  '6e': FIRST_YEAR_SUBJECTS,
  '5e': MIDDLE_SCHOOL_SUBJECTS,
  '4e': MIDDLE_SCHOOL_SUBJECTS,
  '3e': MIDDLE_SCHOOL_SUBJECTS,
  '2nde': ['Français', ...HIGH_SCHOOL_SUBJECTS, 'SVT', 'Physique-Chimie', 'SES', 'SNT'],
  '1re': ['Français', ...HIGH_SCHOOL_SUBJECTS, 'Enseignement scientifique'],
  Tle: ['Philosophie', ...HIGH_SCHOOL_SUBJECTS, 'Enseignement scientifique'],
};

function abbreviateSubject(subject: string): string {
  const characters = [...subject];
  if (characters.length <= MAX_ABBREVIATION_LENGTH) return subject;
  return `${characters
    .slice(0, MAX_ABBREVIATION_LENGTH - 1)
    .join('')
    .trim()}.`;
}

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0, 0);
}

/**
 * Returns how to draw any spelling of a subject. A variant such as "Spé maths" keeps its text and takes
 * the colour and icon of the subject that it names. An unknown subject gets them from a hash of its name.
 */
export function getSubjectAppearance(subject: string): SubjectAppearance {
  const canonicalEntry = CATALOG.find(({ name }) => name === subject);
  if (canonicalEntry) return canonicalEntry.appearance;

  const foldedSubject = foldText(subject);
  const match = SPELLINGS.find(({ spelling }) => ` ${foldedSubject} `.includes(` ${spelling} `));
  if (match) return { ...match.appearance, label: subject };

  const hash = hashText(foldedSubject);
  return {
    label: subject,
    abbreviation: abbreviateSubject(subject),
    tone: SUBJECT_TONE_NAMES[hash % SUBJECT_TONE_NAMES.length] ?? 'slate',
    icon: FALLBACK_ICONS[hash % FALLBACK_ICONS.length] ?? 'bookmark',
  };
}
