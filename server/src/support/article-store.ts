import { languages } from '@cropprice/core/language';
import { type ArticleInput, type HelpArticle, MAX_ARTICLES } from '@cropprice/core/support/schemas';
import { eq } from 'drizzle-orm';
import type { IOptions } from 'sanitize-html';
import type { Db } from '../db/database';
import { namedId } from '../db/named-id';
import { invalidField, Refusal } from '../http/refusal';
import { englishArticles } from './articles/en';
import { frenchArticles } from './articles/fr';
import { helpArticles } from './tables';

const BUILT_IN_DATE = '2027-01-06T00:00:00.000Z';
const builtInTexts = { en: englishArticles, fr: frenchArticles };

// Kept in code, so that a release can improve any article that no agent has touched.
const builtIn = languages.flatMap((language) =>
  Object.entries(builtInTexts[language]).map(([name, article]): HelpArticle => ({
    ...article,
    id: namedId(`article ${language} ${name}`),
    language,
    publishedAt: BUILT_IN_DATE,
  })),
);

// No picture or frame: showing an article must contact no other host.
const allowedHtml: IOptions = {
  allowedTags: 'p br h2 h3 ul ol li strong b em i a table thead tbody tr th td'.split(' '),
  allowedAttributes: { a: ['href'] },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
};

/** Text without markup keeps its paragraphs and line breaks. */
async function toSafeHtml(typed: string): Promise<string> {
  // Loaded on first use: it would slow the start of every command.
  const { default: sanitizeHtml } = await import('sanitize-html');
  const html = sanitizeHtml(typed, allowedHtml).trim();
  if (!html) throw invalidField('body', 'empty_article');
  if (/<(p|h\d|ul|ol|table)>/.test(html)) return html;
  const paragraphs = html
    .split(/\s*\n\s*\n\s*/)
    .map((text) => `<p>${text.replaceAll('\n', '<br />')}</p>`);
  return paragraphs.join('\n');
}

export async function listArticles(db: Db): Promise<HelpArticle[]> {
  const articles = new Map(builtIn.map((article) => [article.id, article]));
  for (const { deleted, ...row } of await db
    .select()
    .from(helpArticles)
    .orderBy(helpArticles.title)) {
    if (deleted) articles.delete(row.id);
    else articles.set(row.id, { ...row, publishedAt: row.publishedAt.toISOString() });
  }
  return [...articles.values()];
}

const store = (tx: Db, row: Required<typeof helpArticles.$inferInsert>) =>
  tx.insert(helpArticles).values(row).onConflictDoUpdate({ target: helpArticles.id, set: row });

export async function saveArticle(
  tx: Db,
  id: string,
  input: ArticleInput,
  now: Date,
): Promise<HelpArticle> {
  const article = { ...input, id, body: await toSafeHtml(input.body) };
  await store(tx, { ...article, publishedAt: now, deleted: false });
  if ((await listArticles(tx)).length > MAX_ARTICLES) {
    throw new Refusal(409, 'too_many_articles', { limit: MAX_ARTICLES });
  }
  return { ...article, publishedAt: now.toISOString() };
}

export async function deleteArticle(tx: Db, id: string, now: Date): Promise<void> {
  const original = builtIn.find((article) => article.id === id);
  if (original) await store(tx, { ...original, publishedAt: now, deleted: true });
  else await tx.delete(helpArticles).where(eq(helpArticles.id, id));
}
