import type { Crop } from '@cropprice/core/farm/schemas';
import { useTranslation } from 'react-i18next';
import { PositionSummary } from './PositionSummary';
import { useCropSales } from './queries';
import { RecordList } from './RecordList';
import { SaleRow } from './SaleRow';
import { useFarmerNavigation } from '@/app/navigation';
import { Card } from '@/ui/Card';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { AddButton } from '@/ui/IconButton';

export function SalesTab({ crop }: { crop: Crop }) {
  const { t } = useTranslation('sales');
  const navigation = useFarmerNavigation();
  return (
    <>
      <RecordList
        items={useCropSales(crop.id)}
        row={(sale) => <SaleRow sale={sale} />}
        header={
          <Card className="my-2 gap-3">
            <DemoChip />
            <PositionSummary crop={crop} />
          </Card>
        }
        empty={<EmptyState picture="sales" message={t('sale.empty')} />}
      />
      <AddButton
        label={t('sale.add')}
        onPress={() => navigation.navigate('NewSale', { cropId: crop.id })}
      />
    </>
  );
}
