export const englishArticles = {
  net: {
    title: 'What is the net price?',
    tags: ['bids', 'transport'],
    body: `<p>The net price is what you keep: the buyer’s price less transport. Bids are ranked by it.</p>
<p>A bid of 215 with 8 of transport nets 207, and comes after a bid of 210 collected at the farm.</p>
<h2>Your own transport cost</h2>
<p>Open a bid and enter what it costs you to reach that site. It replaces the buyer’s figure on your screens and in your alerts. Nobody else sees it.</p>
<h2>Base juillet</h2>
<p>Prices quoted <em>base juillet</em> are shown with the storage increments added, so that all bids compare.</p>`,
  },
  follow: {
    title: 'Following and hiding buyers',
    tags: ['buyers', 'cooperative', 'star'],
    body: `<p>Tap the star beside a buyer to follow it. You then get an alert when it publishes or improves a bid. Following never changes the ranking.</p>
<p>Hide a buyer in the list of buyers, and its bids count nowhere until you show it again.</p>
<p>Anyone can register as a buyer. The verified mark means that the operator of this service has checked who they are.</p>`,
  },
  quote: {
    title: 'Noting a price given by phone',
    tags: ['negotiated quote', 'private'],
    body: `<p>In Bids, tap the round add button and enter the buyer, the price and the tonnes. The quote takes its place among the bids, marked private, even with no signal.</p>
<p>It is valid for 7 days unless you say otherwise, and can be renewed. Selling on it records a sale; nothing is sent to the buyer.</p>`,
  },
  market: {
    title: 'Reading the market chart',
    tags: ['futures', 'physical', 'maturity', 'basis'],
    body: `<p>Wheat, corn and rapeseed have futures, with one price for each maturity. Barley, durum, sunflower and sorghum have only physical prices, at a port or plant.</p>
<p>Physical prices are wholesale: expect 10 to 25 €/t less at the farm gate. The basis is the physical price less the futures price.</p>
<p>“Delayed” means that the market is open and the last price is over 15 minutes old.</p>`,
  },
  alerts: {
    title: 'Setting up alerts',
    tags: ['alert', 'notifications'],
    body: `<p>Alerts are free. In the Alerts tab, you can be told when:</p>
<ul><li>a price rises above or falls below your threshold;</li><li>a buyer you follow publishes a bid;</li><li>a tranche of your strategy is triggered;</li><li>the market is well under your target, and waiting is possible.</li></ul>
<p>Each alert speaks at most once in 6 hours. All of them stay in the app’s list.</p>
<h2>If notifications come late</h2>
<p>They are immediate while the app is open. When it is closed, the phone decides how often it may check. Allow notifications, and exempt the app from battery saving.</p>`,
  },
  strategy: {
    title: 'Building a selling strategy',
    tags: ['target', 'tranches', 'simulator'],
    body: `<p>Open a crop, then Strategy. Give a target price, a window and one to six tranches whose shares total 100.</p>
<p>The last tranche triggers at the target, and each earlier one 2% of the target lower. A tranche is done once the sales recorded after its trigger cover its volume.</p>
<p>The simulator shows in how many of the last five campaigns your target was reached. The past is no promise.</p>`,
  },
  offer: {
    title: 'Selling from the app',
    tags: ['offer', 'sell'],
    body: `<p>Open a bid, choose the tonnes and the delivery period, and confirm. Sending an offer needs a connection, and you cannot offer more than is unsold.</p>
<p>The buyer accepts or rejects it. It expires after 48 hours, or with the bid. Until then you can withdraw it.</p>
<p>An accepted offer appears in your sales by itself.</p>`,
  },
  sales: {
    title: 'Sales, average price and progress',
    tags: ['sales', 'notes'],
    body: `<p>Record each sale in the crop’s Sales tab. A note can be linked to a sale.</p>
<p>The average price is weighted by tonnes: 30 t at 200 and 20 t at 230 make 212 €/t.</p>
<p>Progress is tonnes sold over tonnes expected. Past 100% it turns amber: check your expected harvest.</p>`,
  },
  offline: {
    title: 'Working without a signal',
    tags: ['offline', 'sync'],
    body: `<p>The app opens with the last prices that it received, and says when they are from.</p>
<p>Sales, notes and negotiated quotes are saved on the phone first, and sent when the signal returns. Until then they carry a mark. Do not uninstall the app while any is marked.</p>
<p>If two devices change the same entry, the later change wins.</p>`,
  },
  publish: {
    title: 'For buyers: publishing bids',
    tags: ['buyer', 'spreadsheet', 'import'],
    body: `<p>Add bids one by one, or import a sheet: paste the cells, or pick a CSV or Excel file with columns for crop, delivery month, site, price and expiry.</p>
<p>A preview shows new, changed and faulty rows. Nothing is published until you apply it, and then all of it is.</p>
<p>Closing a bid expires the offers that are pending on it.</p>`,
  },
  privacy: {
    title: 'Your data, and deleting it',
    tags: ['privacy', 'account', 'GDPR'],
    body: `<p>Buyers see only the offers that you send them. Support agents see only your name and your messages to support.</p>
<p>You can ask for deletion at the bottom of Help &amp; Support. You are signed out at once, and your records are erased within 30 days. To cancel, sign in again before then.</p>
<p>A buyer keeps the crop, tonnes, price, dates and site of an offer that it accepted, without your name.</p>`,
  },
};
