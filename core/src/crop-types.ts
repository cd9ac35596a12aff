export const cropTypes = [
  'wheat',
  'durum',
  'barley',
  'corn',
  'rapeseed',
  'sunflower',
  'sorghum',
] as const;
export type CropType = (typeof cropTypes)[number];

export const grades = ['standard', 'malting', 'oleic', 'organic'] as const;
export type Grade = (typeof grades)[number];

const specialGrade: Partial<Record<CropType, Grade>> = { barley: 'malting', sunflower: 'oleic' };

/** The grades that a form offers for a crop. */
export function gradesOf(cropType: CropType): Grade[] {
  const special = specialGrade[cropType];
  return special ? ['standard', special, 'organic'] : ['standard', 'organic'];
}
