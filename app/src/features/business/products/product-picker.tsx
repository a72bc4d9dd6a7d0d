import type { Product } from '@triada/domain/business/records';
import { foldText } from '@triada/domain/input/fold-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { SearchInput } from '../../../ui/search-input';
import { ProductRow } from './product-row';
import { productStrings } from './strings';

const MIN_SEARCHABLE_COUNT = 9;

interface ProductPickerProps {
  products: Product[];
  onSelect: (product: Product) => void;
  onAddProduct: () => void;
}

export function ProductPicker({ products, onSelect, onAddProduct }: ProductPickerProps): ReactNode {
  const t = useStrings(productStrings);
  const [query, setQuery] = useState('');
  const matches = products.filter(({ name }) => foldText(name).includes(foldText(query.trim())));

  return (
    <>
      {products.length >= MIN_SEARCHABLE_COUNT && (
        <SearchInput label={t('search')} value={query} onChangeText={setQuery} />
      )}
      <ListCard>
        {matches.map((product) => (
          <ProductRow key={product.id} product={product} onPress={() => onSelect(product)} />
        ))}
      </ListCard>
      <Button variant="secondary" icon={Plus} label={t('addProduct')} onPress={onAddProduct} />
    </>
  );
}
