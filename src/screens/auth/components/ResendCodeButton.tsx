import { useEffect, useState, type ReactNode } from 'react';
import { Button, Text } from '../../../components/common';
import { useAction, useToast } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useRequestCode } from '../useRequestCode';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from when it is mounted, just after the first code was sent. */
export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const requestCode = useRequestCode();
  const showToast = useToast();
  // Timers pause while the user is in their mail app, so the countdown compares times.
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - sentAtMs) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting, sentAtMs]);

  const [resendCode, isSending] = useAction(async () => {
    await requestCode(email);
    setSentAtMs(Date.now());
    setElapsedSeconds(0);
    showToast(t('auth.code.resent'));
  });

  if (isWaiting)
    return (
      <Text color="textMuted" align="center" isNumeric>
        {t('auth.code.resendIn', { seconds })}
      </Text>
    );
  return (
    <Button
      variant="text"
      label={t('auth.code.resend')}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
