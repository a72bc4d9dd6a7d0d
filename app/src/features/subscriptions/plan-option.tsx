import { isAmbassadorPlan, PLAN_SEAT_COUNTS, type Plan } from '@triada/domain/subscriptions/plans';
import { getPriceTax } from '@triada/domain/subscriptions/price-tax';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import type { StoreOffer } from '../../ports/purchases';
import { CheckMark } from '../../ui/check-mark';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_RADIUS, createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useProfile } from '../profile/profile-context';
import { offerStrings } from './offer-strings';
import { planStrings } from './plan-strings';

const RATE_DECIMAL_COUNT = 3;

function TaxLine({ offer }: { offer: StoreOffer }): ReactNode {
  const t = useStrings(offerStrings);
  const { formatMoney, formatNumber } = useFormatters();
  const profile = useProfile();
  const usState = profile.country === 'US' ? profile.usState : undefined;
  const tax = getPriceTax(offer, usState);
  if (!tax) return <Text variant="caption">{t('taxUnknown')}</Text>;

  const values = {
    tax: formatMoney(tax.taxCents),
    total: formatMoney(tax.totalCents),
    rate: formatNumber(tax.taxPct, RATE_DECIMAL_COUNT),
    state: usState ?? '',
  };
  return <Text variant="caption">{t(tax.isIncluded ? 'taxIncluded' : 'taxEstimated', values)}</Text>;
}

interface PlanOptionProps {
  plan: Plan;
  /** Undefined until the store has answered. */
  offer: StoreOffer | undefined;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, offer, isSelected, isCurrent, onSelect }: PlanOptionProps): ReactNode {
  const t = useStrings(offerStrings);
  const tPlan = useStrings(planStrings);
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row>
        <Column fill gap={0}>
          <Text variant="strong">{tPlan(`plan.${plan}`)}</Text>
          {offer && (
            <Row wrap gap={4} align="baseline">
              <Text variant="heading">{offer.displayPrice}</Text>
              <Text variant="caption">{t('perMonth', { currency: offer.currency })}</Text>
            </Row>
          )}
        </Column>
        {isAmbassadorPlan(plan) && (
          <Column gap={0} align="center">
            <Text variant="heading" color="mind">
              {PLAN_SEAT_COUNTS[plan]}
            </Text>
            <Text variant="caption">{t('seats')}</Text>
          </Column>
        )}
        <CheckMark isChecked={isSelected} />
      </Row>
      <Row wrap gap={4} justify="space-between">
        {offer && <TaxLine offer={offer} />}
        {isCurrent && (
          <Text variant="label" color="money">
            {tPlan('yourPlan')}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    paddingHorizontal: 15,
    paddingVertical: 11,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink },
}));
