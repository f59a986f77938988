import { ANONYMOUS_NATIONAL_ID, type BuyerDetails } from '@tezgah/domain';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column, Text } from '../../../components/common';
import { formatAddress, formatTaxIdLabel } from '../../../documents/parties';
import { t } from '../../../i18n';
import { joinParts } from '../../../i18n/format';

interface BuyerCardProps {
  buyer: BuyerDetails;
  onEdit?: () => void;
}

export function BuyerCard({ buyer, onEdit }: BuyerCardProps): ReactNode {
  const { name, taxId, taxOffice, email, address, district = null, city = null } = buyer;
  const taxIdText =
    taxId && taxId !== ANONYMOUS_NATIONAL_ID && `${formatTaxIdLabel(taxId)} ${taxId}`;
  const details = [
    joinParts(taxIdText, taxOffice),
    address,
    formatAddress({ address: null, district, city }),
    email,
  ];
  return (
    <Card gap="sm">
      <CardHeader
        icon={User}
        title={t('invoices.buyer.title')}
        action={onEdit && { label: t('common.edit'), onPress: onEdit, isWriteAction: true }}
      />
      <Column>
        <Text variant="rowTitle" weight="medium">
          {name}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} color="textSecondary">
            {detail}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
