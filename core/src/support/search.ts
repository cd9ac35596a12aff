import { matchesQuery } from '../text';
import type { HelpArticle } from './schemas';

/** Articles holding every word, whatever its accents and case; titles and tags rank first. */
export function searchArticles(articles: readonly HelpArticle[], query: string): HelpArticle[] {
  const heading = ({ title, tags }: HelpArticle) => `${title} ${tags.join(' ')}`;
  const inHeading = (article: HelpArticle) => matchesQuery(heading(article), query);
  const anywhere = (article: HelpArticle) =>
    matchesQuery(`${heading(article)} ${article.body.replace(/<[^>]*>|&\w+;/g, ' ')}`, query);
  return [
    ...articles.filter(inHeading),
    ...articles.filter((article) => !inHeading(article) && anywhere(article)),
  ];
}
