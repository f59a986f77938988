import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@tezgah/domain';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/common';
import { ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { getFooterActions, type FooterAction } from './invoiceDetail.view';
import type { InvoiceActions } from './useInvoiceActions';

interface InvoiceFooterProps {
  invoice: Invoice;
  actions: InvoiceActions;
  onEditBuyer: () => void;
}

export function InvoiceFooter({ invoice, actions, onEditBuyer }: InvoiceFooterProps): ReactNode {
  const navigation = useNavigation();
  const footerActions = getFooterActions(invoice, useShop().hasPermission('manageBusiness'));
  const buttonByAction: Record<FooterAction, Omit<ButtonProps, 'label'>> = {
    viewPdf: { icon: Eye, onPress: actions.viewPdf },
    sharePdf: { icon: Share2, onPress: actions.sharePdf, isLoading: actions.isSharingPdf },
    send: {
      icon: Send,
      onPress: actions.sendInvoice,
      isLoading: actions.isSending,
      // A draft is work that was saved before any expiry.
      isWriteAction: invoice.status !== 'draft',
    },
    editBuyer: { icon: Pencil, onPress: onEditBuyer, isWriteAction: true },
    openSettings: { icon: Settings, onPress: () => navigation.navigate('InvoiceSettings') },
  };

  if (actions.runningMenuAction) {
    const onPress =
      actions.runningMenuAction === 'cancel' ? actions.confirmCancellation : actions.shareXml;
    return (
      <ScreenFooter>
        <Button
          label={t(`invoices.actions.${actions.runningMenuAction}`)}
          variant="secondary"
          onPress={onPress}
          isLoading
          isDisabled
          isFlexible
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {footerActions.map((action) => (
        <Button
          key={action}
          label={t(`invoices.actions.${action}`)}
          variant={action === footerActions.at(-1) ? 'primary' : 'secondary'}
          isFlexible
          {...buttonByAction[action]}
        />
      ))}
    </ScreenFooter>
  );
}
