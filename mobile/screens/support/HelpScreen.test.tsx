import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HelpScreen } from './HelpScreen';
import { helpRoutes } from './routes';
import { renderScreen, server } from '@/test/render';

test('a search without accents finds an article, whose body is drawn', async () => {
  await renderScreen(<HelpScreen />, {
    as: await server.farmer(),
    language: 'fr',
    routes: helpRoutes,
  });
  await screen.findByText('Créer une alerte');
  fireEvent.changeText(screen.getByLabelText('Rechercher dans l’aide'), 'MAIS sorgho');
  await waitFor(() => expect(screen.queryByText('Créer une alerte')).toBeNull());

  fireEvent.press(screen.getByText('Lire le graphique du marché'));
  expect(await screen.findByText(/le maïs et le colza/)).toBeOnTheScreen();
});
