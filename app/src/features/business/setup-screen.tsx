import { buildListPriceConversions } from '@triada/domain/business/list-prices';
import {
  BUSINESS_SETTINGS_ID,
  businessSettingsSchema,
  DISCOUNT_LEVELS,
  STANDARD_IVA_PCT,
  type BusinessSettings,
} from '@triada/domain/business/records';
import type { Country } from '@triada/domain/profile/country';
import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../forms/choice-field';
import { DiscardGuard } from '../../forms/discard-guard';
import { useValidatedForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckRow, RadioList } from '../../ui/check-row';
import { Field } from '../../ui/field';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Footnote } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useProfile } from '../profile/profile-context';
import { EditGate } from './fallback-screens';
import { useBusinessSettings, useProducts } from './queries';
import { businessStrings } from './strings';
import { TaxRateField } from './tax-rate-field';

const DEFAULT_TAX_PCTS: Record<Country, number> = { MX: STANDARD_IVA_PCT, US: 0 };
const IVA_ANSWERS = ['yes', 'no'] as const;

interface SetupFormProps {
  settings: BusinessSettings | null;
  onSaved?: () => void;
}

function SetupForm({ settings, onSaved }: SetupFormProps): ReactNode {
  const t = useStrings(businessStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const profile = useProfile();
  const [initialValues] = useState(() => (settings ? pickKnownFields(businessSettingsSchema, settings) : {}));
  const form = useValidatedForm(businessSettingsSchema, {
    country: profile.country,
    taxPct: DEFAULT_TAX_PCTS[profile.country],
    ...initialValues,
  });
  const products = useProducts() ?? [];
  const [country, typedTaxPct] = useWatch({ control: form.control, name: ['country', 'taxPct'] });
  const taxPct = businessSettingsSchema.shape.taxPct.safeParse(typedTaxPct).data;
  const priceConversions =
    settings && taxPct !== undefined
      ? buildListPriceConversions(products, settings, { country, taxPct })
      : [];
  const [convertsPrices, setConvertsPrices] = useState(true);
  const [separatesIva, setSeparatesIva] = useState(settings?.taxPct !== 0);

  function resetTaxRate(newTaxPct: number): void {
    setSeparatesIva(newTaxPct > 0);
    form.setValue('taxPct', newTaxPct, { shouldDirty: true, shouldValidate: true });
  }

  const saveSettings = form.handleSubmit(async (values) => {
    await store.saveChanges([
      buildEdit('businessSettings', BUSINESS_SETTINGS_ID, initialValues, values),
      ...(convertsPrices ? priceConversions : []),
    ]);
    onSaved?.();
  });

  return (
    <Screen
      header={<Header title={t('setupTitle')} />}
      footer={<Button label={tCommon(settings ? 'save' : 'continue')} onPress={saveSettings} />}
    >
      <ChoiceField
        control={form.control}
        name="country"
        variant="segments"
        label={t('country')}
        options={businessSettingsSchema.shape.country.options.map((value) => ({
          value,
          label: t(`country.${value}`),
        }))}
        onSelect={(value) => {
          if (value !== country) resetTaxRate(DEFAULT_TAX_PCTS[value]);
        }}
      />
      <ChoiceField
        control={form.control}
        name="discountPct"
        label={t('discount')}
        hint={t('discountHint')}
        errorText={t('discountError')}
        options={DISCOUNT_LEVELS.map((value) => ({ value, label: `${value}%` }))}
      />
      {country === 'MX' && (
        <Field label={t('separatesIva')}>
          <RadioList
            label={t('separatesIva')}
            options={IVA_ANSWERS.map((value) => ({
              value,
              label: t(`iva.${value}`),
              description: t(`iva.${value}Detail`),
            }))}
            value={separatesIva ? 'yes' : 'no'}
            onChange={(answer) => resetTaxRate(answer === 'yes' ? STANDARD_IVA_PCT : 0)}
          />
        </Field>
      )}
      {(country === 'US' || separatesIva) && (
        <TaxRateField control={form.control} name="taxPct" country={country} hint={t(`taxHint.${country}`)} />
      )}
      {priceConversions.length > 0 && (
        <ListCard>
          <CheckRow
            role="checkbox"
            label={t(taxPct === 0 ? 'addIvaToPrices' : 'removeIvaFromPrices')}
            description={t('priceConversionDetail')}
            isChecked={convertsPrices}
            onPress={() => setConvertsPrices(!convertsPrices)}
          />
        </ListCard>
      )}
      {settings && <Footnote icon={Info} text={t('pastSalesStay')} />}
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function SetupScreen(): ReactNode {
  const t = useStrings(businessStrings);
  const settings = useBusinessSettings();
  if (settings === undefined) return null;

  const openFirstProduct = (): void => router.replace('/business/products/new');
  return (
    <EditGate title={t('setupTitle')}>
      <SetupForm settings={settings} onSaved={settings ? navigateBack : openFirstProduct} />
    </EditGate>
  );
}

interface SetupGateProps {
  title: string;
  children: (settings: BusinessSettings) => ReactNode;
}

/** An `EditGate` for a form that needs the business settings. It asks for them first if there are none. */
export function SetupGate({ title, children }: SetupGateProps): ReactNode {
  const settings = useBusinessSettings();
  if (settings === undefined) return null;
  return <EditGate title={title}>{settings ? children(settings) : <SetupForm settings={null} />}</EditGate>;
}
