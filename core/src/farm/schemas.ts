import * as z from 'zod';
import {
  campaignField,
  cropTypeField,
  currencyField,
  dayField,
  departmentField,
  gradeField,
  idField,
  MAX_TONNES,
  nameField,
  numberField,
  tonnesField,
} from '../fields';
import { problem } from '../problems/index';

export const MAX_CROPS = 500;

export const storageField = numberField
  .min(0, problem('storage_range'))
  .max(MAX_TONNES, problem('storage_range'));

export const farmSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  /** Null while the farmer has not said. */
  storageTonnes: z.number().nullable(),
});
export type Farm = z.infer<typeof farmSchema>;

/** The department and currency are stored on the profile, and can be set here with the farm. */
export const farmInput = z.object({
  name: nameField,
  storageTonnes: storageField.nullish(),
  region: departmentField.optional(),
  currency: currencyField.optional(),
});
export type FarmInput = z.input<typeof farmInput>;

export const cropSchema = z.object({
  id: z.string(),
  farmId: z.string(),
  cropType: cropTypeField,
  campaign: z.string(),
  grade: gradeField,
  expectedTonnes: z.number(),
  cashNeedDate: z.string().nullable(),
  updatedAt: z.string(),
});
export type Crop = z.infer<typeof cropSchema>;

const cropFields = z.object({
  cropType: cropTypeField,
  campaign: campaignField,
  grade: gradeField.optional(),
  expectedTonnes: tonnesField,
  cashNeedDate: dayField.nullish(),
});
export const cropInput = cropFields.extend({ id: idField.optional() });
export type CropInput = z.input<typeof cropInput>;
export const cropChanges = cropFields.partial();
export type CropChanges = z.input<typeof cropChanges>;
