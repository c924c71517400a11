import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { findBalanceError } from '@/domain/ledger';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatList';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PurchaseRequest } from '@/services/review';

import { DecisionCard } from './DecisionCard';

interface PurchaseRequestCardProps {
  request: PurchaseRequest;
  onApprove: () => void;
}

export function PurchaseRequestCard({ request, onApprove }: PurchaseRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { child, priceCents } = request;
  const balanceError = findBalanceError(child.balanceCents, -priceCents);

  return (
    <DecisionCard
      child={child}
      title={request.name}
      emoji={request.emoji}
      subtitle={joinDetails(child.name, t('review.asksToBuy'))}
      amount={formatters.formatSignedMoney(-priceCents)}
      refuseLabel={t('review.decline.action')}
      approveDisabled={Boolean(balanceError)}
      onRefuse={() => navigation.navigate('DeclinePurchase', { goalId: request.id })}
      onApprove={onApprove}
    >
      {balanceError ? (
        <Notice tint="danger" message={getErrorMessage(balanceError, t, formatters)} />
      ) : (
        <Notice
          icon="wallet"
          message={t('review.balanceAfter', { amount: formatters.formatMoney(child.balanceCents - priceCents) })}
        />
      )}
    </DecisionCard>
  );
}
