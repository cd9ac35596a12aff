import type { SeriesOptions } from '@cropprice/core/prices/operator-schemas';
import { invalidField, invalidFields } from '../http/refusal';
import { TableError } from '../table-files/errors';
import { contractLabel, cropLabel, type Label, placeLabel } from './labels';

function readMaturity(text: string): Label {
  try {
    return contractLabel(text);
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    throw invalidFields([{ path: '--maturity', message: error.message }]);
  }
}

/** What `--market`, `--crop`, `--maturity` and `--place` say, spelt as freely as in a file. */
export function optionsLabel({ market, crop, maturity, place }: SeriesOptions): Label {
  const named = crop ? cropLabel(crop) : {};
  if (named.leftOut) throw invalidField('--crop', 'unknown_crop');
  return {
    ...(maturity && readMaturity(maturity)),
    ...named,
    ...(place && placeLabel(place)),
    ...(market && { market }),
  };
}
