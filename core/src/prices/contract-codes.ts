import type { CropType } from '../crop-types';
import { type Month, toMonth } from '../dates';

const cropOfCode: Record<string, CropType> = {
  EBM: 'wheat',
  EMA: 'corn',
  ECO: 'rapeseed',
  EDW: 'durum',
};
const MONTH_LETTERS = 'FGHJKMNQUVXZ';
const CONTRACT_CODE = new RegExp(
  `^(${Object.keys(cropOfCode).join('|')})?[ _-]?(?:([${MONTH_LETTERS}])[ _-]?(\\d\\d?|20\\d\\d))?$`,
);

export interface ContractCode {
  cropType?: CropType;
  /** `EBMZ6` names a December in every decade: the one meant is the next from the quote's year. */
  maturityIn?: (quoteYear: number) => Month;
}

/** Reads Euronext's `EBMZ6`, `EBMZ26` and `EMA_X2026`, or either half of one. */
export function readContractCode(text: string): ContractCode | undefined {
  const [, product, letter, digits = ''] = CONTRACT_CODE.exec(text.toUpperCase()) ?? [];
  const cropType = cropOfCode[product ?? ''];
  if (!letter) return cropType && { cropType };

  const yearFrom = (quoteYear: number) =>
    digits.length === 1
      ? quoteYear + ((Number(digits) - (quoteYear % 10) + 10) % 10)
      : 2000 + (Number(digits) % 100);
  const monthNumber = MONTH_LETTERS.indexOf(letter) + 1;
  return { cropType, maturityIn: (quoteYear) => toMonth(yearFrom(quoteYear), monthNumber) };
}
