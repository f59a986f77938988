import { toStorableText, type Customer } from '@tezgah/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Column, Row } from '../../components/common';
import { Banner, useAction } from '../../components/feedback';
import { ChipSelector, Input } from '../../components/forms';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Sheet } from '../../components/layout';
import { AppError } from '../../errors';
import { t } from '../../i18n';
import { formatPhone, joinParts } from '../../i18n/format';
import { usePlatform } from '../../platform/adapters';
import { CallButton } from '../customers/components/CallButton';
import type { PreparedMessage } from './message.view';
import { getSmsUrl, getWhatsAppUrl } from './messageLink.model';

interface MessageSheetProps {
  customer: Customer;
  /** The first one is selected. */
  messages: PreparedMessage[];
  onClose: () => void;
}

/** Hands an editable text to WhatsApp or the SMS app, where the user sends it. */
export function MessageSheet({ customer, messages, onClose }: MessageSheetProps): ReactNode {
  const { links } = usePlatform();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [editedTextByIndex, setEditedTextByIndex] = useState<Record<number, string>>({});
  const [isWhatsAppMissing, setIsWhatsAppMissing] = useState(false);
  const text = editedTextByIndex[selectedIndex] ?? messages[selectedIndex]?.text ?? '';

  function editText(typedText: string): void {
    setEditedTextByIndex({ ...editedTextByIndex, [selectedIndex]: toStorableText(typedText) });
  }

  const [openSms] = useAction(async () => {
    await links.openUrl(getSmsUrl(customer.phone, text, Platform.OS));
    onClose();
  });
  const [openWhatsApp, isOpeningWhatsApp] = useAction(async () => {
    try {
      await links.openUrl(getWhatsAppUrl(customer.phone, text));
      onClose();
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setIsWhatsAppMissing(true);
    }
  });

  const isDirty = Object.keys(editedTextByIndex).length > 0;
  const leaveSheet = useDiscardGuard({
    submitForm: openWhatsApp,
    isSubmitting: isOpeningWhatsApp,
    isDirty,
    isCommitted: () => false,
  });

  const footer = (
    <Column gap="md">
      {isWhatsAppMissing && (
        <Banner tone="warning" icon={CircleAlert} message={t('messages.whatsAppMissing')} />
      )}
      <Row>
        <CallButton phone={customer.phone} />
        <Button
          variant="secondary"
          size="compact"
          icon={MessageSquareText}
          label={t('messages.sms')}
          onPress={openSms}
        />
        <Button
          size="compact"
          icon={MessageCircle}
          label={t('messages.whatsApp')}
          onPress={openWhatsApp}
          isFlexible
        />
      </Row>
    </Column>
  );

  return (
    <Sheet
      title={t('messages.title')}
      subtitle={joinParts(customer.name, formatPhone(customer.phone))}
      footer={footer}
      isSwipeable={!isDirty}
      onClose={() => leaveSheet(onClose)}
    >
      {messages.length > 1 && (
        <ChipSelector
          options={messages.map(({ kind }, index) => ({
            value: index,
            label: t(`messages.${kind}.label`),
          }))}
          value={selectedIndex}
          onChange={setSelectedIndex}
          isWrapping
        />
      )}
      <Input
        label={t('messages.text')}
        value={text}
        onChangeText={editText}
        multiline
        numberOfLines={8}
      />
    </Sheet>
  );
}
