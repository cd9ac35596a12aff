import { type CropType, cropTypes } from '@cropprice/core/crop-types';
import type { MarketOverview } from '@cropprice/core/market/schemas';
import { useTranslation } from 'react-i18next';
import { MarketPage } from '../MarketPage';
import { useOverview } from '../queries';
import { useSelection } from '../useSelection';
import { BasisView } from './BasisView';
import { CampaignsView } from './CampaignsView';
import { CurveView } from './CurveView';
import { insightsOf } from './insights';
import { useFarmerNavigation } from '@/app/navigation';
import { Header } from '@/ui/Header';
import { LoadedScreen } from '@/ui/LoadedScreen';
import { Screen } from '@/ui/Screen';
import { Tabs } from '@/ui/Tabs';

const views = { curve: CurveView, basis: BasisView, campaigns: CampaignsView };

interface Props {
  overview: MarketOverview;
  cropType: CropType;
  view: string;
}

function Insights({ overview, cropType, view: linked }: Props) {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useFarmerNavigation();
  const selection = useSelection(overview, cropType);
  const offered = insightsOf(selection);
  const view = offered.find((each) => each === linked) ?? 'campaigns';
  const Content = views[view];

  return (
    <Screen>
      <Header title={t(`common:crop.${cropType}`)} subtitle={t(`${view}.title`)} />
      {offered.length > 1 && (
        <Tabs
          tabs={offered.map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={view}
          onChange={(picked) => navigation.setParams({ view: picked })}
        />
      )}
      <MarketPage key={view}>
        {() => <Content overview={overview} selection={selection} />}
      </MarketPage>
    </Screen>
  );
}

export function InsightScreen({ cropType: linked, view }: { cropType: string; view: string }) {
  // A link can name anything.
  const cropType = cropTypes.find((each) => each === linked) ?? 'wheat';
  return (
    <LoadedScreen query={useOverview()}>
      {(overview) => <Insights {...{ overview, cropType, view }} />}
    </LoadedScreen>
  );
}
