import type { CustomTagRendererRecord } from '@native-html/render';

/** A browser has no web view, so a table keeps the renderer's own columns of equal width. */
export const tableRenderers: CustomTagRendererRecord = {};
