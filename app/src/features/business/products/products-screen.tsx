import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { CardSegment, ListCard } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { BusinessNotice } from '../business-notice';
import { ListHeader } from '../list-header';
import { useBusinessSettings, useCanEditBusiness, useProducts } from '../queries';
import { businessStrings } from '../strings';
import { ProductRow } from './product-row';
import { productStrings } from './strings';

function SettingsCard(): ReactNode {
  const t = useStrings(productStrings);
  const tBusiness = useStrings(businessStrings);
  const settings = useBusinessSettings();
  if (!settings) return null;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={SlidersHorizontal} tone="neutral" size={40} />}
        title={tBusiness('setupTitle')}
        subtitle={t(`terms.${settings.country}`, settings)}
        onPress={() => router.navigate('/business/setup')}
      />
    </ListCard>
  );
}

export function ProductsScreen(): ReactNode {
  const t = useStrings(productStrings);
  const products = useProducts();
  const canEdit = useCanEditBusiness();
  if (!products) return null;

  return (
    <ListScreen
      header={<Header title={t('title')} />}
      footer={
        canEdit && (
          <Button label={t('addProduct')} onPress={() => router.navigate('/business/products/new')} />
        )
      }
      data={products}
      keyExtractor={(product) => product.id}
      ListHeaderComponent={
        <ListHeader>
          <BusinessNotice />
          <SettingsCard />
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState icon={Package} tone="money" title={t('emptyTitle')} message={t('emptyMessage')} />
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === products.length - 1}>
          <ProductRow product={item} onPress={() => router.navigate(`/business/products/${item.id}`)} />
        </CardSegment>
      )}
    />
  );
}
