import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useArticles } from '../queries';
import { useAgentNavigation } from '@/app/navigation';
import { Header } from '@/ui/Header';
import { AddButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { QueryView } from '@/ui/QueryView';
import { Screen, ScrollBody } from '@/ui/Screen';

export function ArticlesScreen() {
  const { t } = useTranslation('support');
  const navigation = useAgentNavigation();
  const edit = (articleId: string) => navigation.navigate('ArticleEditor', { articleId });
  return (
    <Screen>
      <Header title={t('console.articles')} back={false} />
      <QueryView query={useArticles()}>
        {(articles) => (
          <ScrollBody contentContainerClassName="px-6 pb-24">
            {articles.map(({ id, title, language }) => (
              <MenuRow
                key={id}
                icon="file-text"
                label={title}
                value={language.toUpperCase()}
                onPress={() => edit(id)}
              />
            ))}
          </ScrollBody>
        )}
      </QueryView>
      <AddButton label={t('console.newArticle')} onPress={() => edit(randomUUID())} />
    </Screen>
  );
}
