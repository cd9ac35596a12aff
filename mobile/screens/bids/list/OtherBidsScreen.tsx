import type { Crop } from '@cropprice/core/farm/schemas';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { WithCrop } from '../../farm/WithCrop';
import { bidSummaryQuery } from '../queries';
import { BidList } from './BidList';
import { useKindName } from './useKindName';
import { useFarmerNavigation } from '@/app/navigation';
import { useCropName } from '@/i18n/useCropName';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { ChoiceStrip } from '@/ui/ChoiceStrip';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';

export interface OtherBidsParams {
  cropId: string;
  campaign?: string;
  grade?: string;
}

function OtherBids({ crop, campaign, grade }: OtherBidsParams & { crop: Crop }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const cropName = useCropName();
  const kindName = useKindName();
  const summary = useQuery(bidSummaryQuery(crop));
  const others = summary.data?.others ?? [];
  const picked =
    others.find((other) => other.campaign === campaign && other.grade === grade) ?? others[0];

  return (
    <Screen>
      <Header title={cropName({ cropType: crop.cropType })} subtitle={t('others.title')} />
      <ChoiceStrip chosenKey={picked && kindName(picked)}>
        {others.map((other) => (
          <ChoiceChip
            key={kindName(other)}
            label={kindName(other)}
            selected={other === picked}
            onPress={() => navigation.setParams({ campaign: other.campaign, grade: other.grade })}
          />
        ))}
      </ChoiceStrip>
      <QueryView query={summary}>
        {() =>
          picked ? (
            <BidList key={kindName(picked)} scope={{ ...crop, ...picked }} otherKind />
          ) : (
            <EmptyState picture="bids" message={t('others.none')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function OtherBidsScreen(params: OtherBidsParams) {
  return (
    <WithCrop cropId={params.cropId}>{(crop) => <OtherBids crop={crop} {...params} />}</WithCrop>
  );
}
