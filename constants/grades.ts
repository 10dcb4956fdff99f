export const GRADES = ['6e', '5e', '4e', '3e', '2nde', '1re', 'Tle'] as const;

export type Grade = (typeof GRADES)[number];

/** Usual ages in the French system. They are shown beside each grade, since a Belgian "6e" is 17. */
export const GRADE_AGES: Record<Grade, { minAge: number; maxAge: number }> = {
  '6e': { minAge: 11, maxAge: 12 },
  '5e': { minAge: 12, maxAge: 13 },
  '4e': { minAge: 13, maxAge: 14 },
  '3e': { minAge: 14, maxAge: 15 },
  '2nde': { minAge: 15, maxAge: 16 },
  '1re': { minAge: 16, maxAge: 17 },
  Tle: { minAge: 17, maxAge: 18 },
};
