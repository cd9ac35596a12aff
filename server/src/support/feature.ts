import { demoBuyers, demoId } from '../demo/cast';
import type { Feature } from '../feature';
import { articleRoutes } from './article-routes';
import { threadRoutes } from './thread-routes';
import { addMessage } from './threads';

export const supportFeature: Feature = {
  routes(api, context) {
    articleRoutes(api, context);
    threadRoutes(api, context);
  },
  async seedDemo(context) {
    const author = { userId: demoBuyers[0].profile.id, fromRole: 'buyer' } as const;
    const text = 'Bonjour, pouvons-nous importer notre grille de prix depuis Excel\u00a0?';
    await context.db.transaction((tx) =>
      addMessage(tx, context, author, { id: demoId('question'), text }),
    );
  },
};
