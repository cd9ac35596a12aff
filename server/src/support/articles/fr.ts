import type { englishArticles } from './en';

export const frenchArticles: typeof englishArticles = {
  net: {
    title: 'Qu’est-ce que le prix net ?',
    tags: ['prix', 'transport'],
    body: `<p>Le prix net est ce qui vous reste : le prix de l’acheteur moins le transport. C’est lui qui classe les prix.</p>
<p>Un prix de 215 avec 8 de transport donne 207 net, et passe après un prix de 210 départ ferme.</p>
<h2>Votre propre coût de transport</h2>
<p>Ouvrez un prix et indiquez ce que vous coûte ce site. Ce montant remplace celui de l’acheteur sur vos écrans et dans vos alertes. Personne d’autre ne le voit.</p>
<h2>Base juillet</h2>
<p>Les prix <em>base juillet</em> s’affichent majorations comprises, pour que tous soient comparables.</p>`,
  },
  follow: {
    title: 'Suivre ou masquer un acheteur',
    tags: ['acheteurs', 'coopérative', 'étoile'],
    body: `<p>Touchez l’étoile d’un acheteur pour le suivre : une alerte vous prévient quand il publie ou améliore un prix. Le classement ne change pas.</p>
<p>Masquez un acheteur depuis la liste des acheteurs, et ses prix ne comptent plus nulle part.</p>
<p>Tout le monde peut s’inscrire comme acheteur. La marque « vérifié » signifie que l’exploitant du service a contrôlé son identité.</p>`,
  },
  quote: {
    title: 'Noter un prix donné par téléphone',
    tags: ['prix négocié', 'privé'],
    body: `<p>Dans la liste des prix, touchez le bouton rond, puis saisissez l’acheteur, le prix et le tonnage. Ce prix se classe parmi les autres, marqué privé, même sans réseau.</p>
<p>Il vaut 7 jours par défaut et peut être renouvelé. Vendre à ce prix enregistre une vente ; rien n’est envoyé à l’acheteur.</p>`,
  },
  market: {
    title: 'Lire le graphique du marché',
    tags: ['marché à terme', 'physique', 'échéance', 'base'],
    body: `<p>Le blé tendre, le maïs et le colza ont un marché à terme, avec un cours par échéance. L’orge, le blé dur, le tournesol et le sorgho n’ont que des prix physiques, au port ou à l’usine.</p>
<p>Ce sont des prix de gros : comptez 10 à 25 €/t de moins départ ferme. La base est le prix physique moins le cours à terme.</p>
<p>« Différé » signifie que le marché est ouvert et que le dernier cours a plus de 15 minutes.</p>`,
  },
  alerts: {
    title: 'Créer une alerte',
    tags: ['alertes', 'notifications'],
    body: `<p>Les alertes sont gratuites. Dans l’onglet Alertes, soyez prévenu quand :</p>
<ul><li>un cours passe au-dessus ou en dessous de votre seuil ;</li><li>un acheteur suivi publie un prix ;</li><li>une tranche de votre stratégie se déclenche ;</li><li>le marché est bien sous votre objectif et qu’il est possible d’attendre.</li></ul>
<p>Une alerte ne sonne qu’une fois par 6 heures. Toutes restent dans la liste de l’application.</p>
<h2>Si les notifications tardent</h2>
<p>Elles sont immédiates quand l’application est ouverte. Fermée, c’est le téléphone qui décide du rythme. Autorisez les notifications et excluez l’application de l’économie de batterie.</p>`,
  },
  strategy: {
    title: 'Bâtir une stratégie de vente',
    tags: ['objectif', 'tranches', 'simulateur'],
    body: `<p>Ouvrez une culture, puis Stratégie. Donnez un prix objectif, une période et une à six tranches dont les parts totalisent 100.</p>
<p>La dernière tranche se déclenche à l’objectif, et chaque précédente 2 % de l’objectif plus bas. Une tranche est réalisée quand les ventes saisies après son déclenchement couvrent son volume.</p>
<p>Le simulateur indique combien des cinq dernières campagnes ont atteint votre objectif. Le passé ne garantit rien.</p>`,
  },
  offer: {
    title: 'Vendre depuis l’application',
    tags: ['offre de vente', 'vendre'],
    body: `<p>Ouvrez un prix, choisissez le tonnage et la période de livraison, puis confirmez. Il faut du réseau, et l’offre ne peut dépasser ce qui reste à vendre.</p>
<p>L’acheteur accepte ou refuse. L’offre expire après 48 heures, ou avec le prix. D’ici là, vous pouvez la retirer.</p>
<p>Une offre acceptée s’ajoute d’elle-même à vos ventes.</p>`,
  },
  sales: {
    title: 'Ventes, prix moyen et avancement',
    tags: ['ventes', 'notes'],
    body: `<p>Saisissez chaque vente dans l’onglet Ventes de la culture. Une note peut être liée à une vente.</p>
<p>Le prix moyen est pondéré par le tonnage : 30 t à 200 et 20 t à 230 font 212 €/t.</p>
<p>L’avancement rapporte le vendu à la récolte prévue. Au-delà de 100 %, il passe à l’orange : vérifiez votre prévision.</p>`,
  },
  offline: {
    title: 'Travailler sans réseau',
    tags: ['hors ligne', 'synchronisation'],
    body: `<p>L’application s’ouvre sur les derniers prix reçus, et indique de quand ils datent.</p>
<p>Ventes, notes et prix négociés sont d’abord enregistrés sur le téléphone, puis envoyés au retour du réseau. En attendant, ils portent une marque : ne désinstallez pas l’application tant qu’il en reste.</p>
<p>Si deux appareils modifient la même saisie, la dernière modification l’emporte.</p>`,
  },
  publish: {
    title: 'Acheteurs : publier vos prix',
    tags: ['acheteur', 'tableur', 'import'],
    body: `<p>Ajoutez vos prix un à un, ou importez une grille : collez les cellules, ou choisissez un fichier CSV ou Excel avec les colonnes culture, livraison, site, prix et validité.</p>
<p>Un aperçu montre les lignes nouvelles, modifiées et en erreur. Rien n’est publié avant votre validation, et tout l’est alors d’un coup.</p>
<p>Fermer un prix fait expirer les offres en attente sur ce prix.</p>`,
  },
  privacy: {
    title: 'Vos données et leur suppression',
    tags: ['confidentialité', 'compte', 'RGPD'],
    body: `<p>Les acheteurs ne voient que les offres que vous leur envoyez. Les conseillers ne voient que votre nom et vos messages à l’assistance.</p>
<p>La suppression se demande en bas de la page Aide et assistance. Vous êtes déconnecté aussitôt, et vos données sont effacées sous 30 jours. Pour annuler, reconnectez-vous d’ici là.</p>
<p>Un acheteur conserve la culture, le tonnage, le prix, les dates et le site d’une offre acceptée, sans votre nom.</p>`,
  },
};
