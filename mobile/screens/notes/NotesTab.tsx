import type { Crop } from '@cropprice/core/farm/schemas';

export function NotesTab(_: { crop: Crop }) {
  return null;
}
