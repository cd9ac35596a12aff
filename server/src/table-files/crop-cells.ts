import type { CropType, Grade } from '@cropprice/core/crop-types';
import { fold } from '@cropprice/core/text';
import { TableError } from './errors';

const phrases = <Meaning extends string>(names: Record<Meaning, string>) =>
  Object.entries<string>(names).map(([meaning, pattern]) => ({
    meaning: meaning as Meaning,
    pattern: new RegExp(`\\b(?:${pattern})\\b`),
  }));

// Durum comes first, since its names contain wheat's.
const CROP_NAMES = phrases<CropType>({
  durum: 'bles? durs?|durum(?: wheat)?',
  wheat: 'bles?(?: tendres?)?|froment|(?:soft |common )?wheat',
  barley: 'orges?|escourgeons?|barley',
  corn: 'mais(?: grain)?|corn|maize',
  rapeseed: 'colza|rape ?seed|oilseed rape|canola',
  sunflower: 'tournesol|sunflower(?: ?seeds?)?',
  sorghum: 'sorgho(?: grain)?|sorghum',
});

const GRADE_NAMES = phrases<Grade>({
  organic: 'bio|biologique|ab|organic',
  malting: '(?:de )?brasserie|brassicole|malting|malt',
  oleic: 'oleique|(?:high )?oleic',
  standard:
    'standard|conventionnel(?:le)?|conventional|classique|lino?leique|meunier|(?:de )?meunerie|panifiable|milling|bread ?making|fourragere?|(?:de )?mouture|feed',
});

const wordsOf = (text: string) => fold(text).replace(/[^\p{L}\d]+/gu, ' ');

export interface NamedCrop {
  cropType: CropType;
  /** Null when the name does not say. Feed and milling qualities are both standard. */
  grade: Grade | null;
  /** The other words, folded: `rendu rouen` in "Blé tendre rendu Rouen". */
  rest: string;
}

function findGrade(words: string) {
  return {
    grade: GRADE_NAMES.find(({ pattern }) => pattern.test(words))?.meaning ?? null,
    rest: fold(GRADE_NAMES.reduce((text, { pattern }) => text.replace(pattern, ''), words)),
  };
}

/** The crop that a text names in French or English, among other words. */
export function findCrop(text: string): NamedCrop | undefined {
  const words = wordsOf(text);
  const crop = CROP_NAMES.find(({ pattern }) => pattern.test(words));
  return crop && { cropType: crop.meaning, ...findGrade(words.replace(crop.pattern, '')) };
}

/** A crop's name and nothing else: "blé noir" is buckwheat, and must not pass for wheat. */
export function readCrop(text: string): NamedCrop {
  const crop = findCrop(text);
  if (!crop || crop.rest) throw new TableError('unknown_crop');
  return crop;
}

export function readGrade(text: string): Grade {
  const { grade, rest } = findGrade(wordsOf(text));
  if (!grade || rest) throw new TableError('unknown_grade');
  return grade;
}
