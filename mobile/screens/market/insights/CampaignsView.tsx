import { type Campaign, campaignEnd, campaignOfDay, campaignStart } from '@cropprice/core/campaign';
import { addMonths, type Day, firstDayOf, monthOf, parisDay } from '@cropprice/core/dates';
import { timeOfDay } from '@cropprice/core/market/history';
import { overlayCampaigns } from '@cropprice/core/market/seasons';
import type { PricePoint } from '@cropprice/core/market/series';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Remark } from '../history/Remark';
import { useChartHeight } from '../history/useChartHeight';
import { PlacePill } from '../latest/PlacePill';
import { ChartPlaceholder } from '../placeholders';
import { pricesOf, useHistory } from '../queries';
import { dailyPrices, longSeries } from '../series';
import { useLineName } from '../useSeriesName';
import { CampaignRow } from './CampaignRow';
import { Headline } from './Headline';
import type { InsightProps } from './insights';
import { useFormat } from '@/i18n/format';
import { Chart } from '@/ui/chart/Chart';
import type { ChartContent, Line, Look } from '@/ui/chart/model';
import { readerOf } from '@/ui/chart/reading';
import { TableButton } from '@/ui/chart/TableButton';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { EmptyState } from '@/ui/EmptyState';
import { QueryView } from '@/ui/QueryView';

/** From this campaign back. Neighbours in hue differ in dash. */
const looks: Look[] = [
  { color: 'teal', lead: true },
  { color: 'rust' },
  { color: 'blue' },
  { color: 'grainDeep', dash: 'long' },
  { color: 'muted' },
  { color: 'soil', dash: 'short' },
];

function Overlay({ points, today }: { points: readonly PricePoint[]; today: Day }) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const height = useChartHeight();
  const [hidden, setHidden] = useState<Campaign[]>([]);
  const toggle = (campaign: Campaign) =>
    setHidden(
      hidden.includes(campaign)
        ? hidden.filter((each) => each !== campaign)
        : [...hidden, campaign],
    );

  const { lines, day, readings } = useMemo(() => {
    const lines = overlayCampaigns(points, today)
      .reverse()
      .map(({ campaign, points }, age): Line<PricePoint> => ({
        color: 'muted',
        ...looks[age],
        label: campaign,
        tagged: age === 0,
        points,
      }));
    // The campaigns are compared at the date of this one's last price.
    const day = lines[0]?.points.at(-1)?.day ?? today;
    return { lines, day, readings: readerOf(lines).readAt(timeOfDay(day)) };
  }, [points, today]);

  const chart = useMemo((): ChartContent<PricePoint> => {
    const campaign = campaignOfDay(today);
    const start = campaignStart(campaign);
    const months = Array.from({ length: 12 }, (_, index) =>
      firstDayOf(addMonths(monthOf(start), index)),
    );
    return {
      label: t('campaigns.title'),
      lines: lines.filter(({ label, points }) => points.length > 0 && !hidden.includes(label)),
      span: { from: timeOfDay(start), to: timeOfDay(campaignEnd(campaign)) },
      ticks: months.map((first) => ({ time: timeOfDay(first), label: format.dayAs(first, 'MMM') })),
      titleOf: ({ time }) => format.dayAs(parisDay(new Date(time)), 'd MMM'),
      compact: true,
    };
  }, [lines, hidden, today, t, format]);

  const [now, ...past] = readings.map(({ point }) => point?.cents);
  const known = past.filter((cents) => cents !== undefined);
  const date = format.dayAs(day, 'd MMMM');
  const headline =
    now === undefined || known.length === 0
      ? t('campaigns.about')
      : t('campaigns.above', {
          count: known.filter((cents) => cents < now).length,
          total: known.length,
        });

  return (
    <>
      <Headline text={headline} note={t('campaigns.comparedOn', { date })}>
        <TableButton content={chart} oldestFirst />
      </Headline>
      <Chart content={chart} height={height} />
      <View>
        <Remark>{t('campaigns.rows', { date })}</Remark>
        {readings.map(({ line, point }) => (
          <CampaignRow
            key={line.label}
            {...{ line, point }}
            shown={!hidden.includes(line.label)}
            onToggle={() => toggle(line.label)}
          />
        ))}
      </View>
    </>
  );
}

/** This campaign laid over the previous five, from July to June. */
export function CampaignsView({ overview, selection }: InsightProps) {
  const { t } = useTranslation('market');
  const { cropType, today, lead, futures, physical, traded } = selection;
  const lineName = useLineName(cropType);
  const [market, setMarket] = useState(lead.market);
  const choices = [...(futures && traded ? [longSeries(futures)] : []), physical];
  const series = choices.find((each) => each.market === market) ?? physical;
  const query = useHistory(dailyPrices(series));

  return (
    <>
      {choices.length === 1 ? (
        <PlacePill prices={pricesOf(overview, cropType)} place={physical.series} lead />
      ) : (
        <View
          role="radiogroup"
          aria-label={t('markets')}
          className="-mb-2 flex-row flex-wrap gap-x-2"
        >
          {choices.map((each) => (
            <ChoiceChip
              key={each.market}
              label={lineName(each)}
              selected={each === series}
              onPress={() => setMarket(each.market)}
            />
          ))}
        </View>
      )}
      <QueryView query={query} placeholder={<ChartPlaceholder />}>
        {({ points }) =>
          points.length > 0 ? (
            <Overlay points={points} today={today} />
          ) : (
            <EmptyState picture="chart" message={t('campaigns.empty')} />
          )
        }
      </QueryView>
    </>
  );
}
