import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Banner, useAction } from '../../components/feedback';
import { t } from '../../i18n';
import { useOpenFlagsQuery } from '../../store/endpoints/flag.endpoints';
import { useSaveMutations } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { toFlagView } from './flag.view';

/** A banner for each unresolved flag of the record `refId`, which the owner can dismiss. */
export function FlagNotices({ refId }: { refId: string }): ReactNode {
  const { data: flags = [] } = useOpenFlagsQuery(refId);
  const canResolve = useShop().hasPermission('resolveFlags');
  const [saveMutation] = useAction(useSaveMutations());

  return flags.map((flag) => {
    const resolveAction = {
      label: t('flags.resolve'),
      isWriteAction: true,
      onPress: () => saveMutation({ name: 'resolveFlag', input: { refId, kind: flag.kind } }),
    };
    return (
      <Banner
        key={flag.kind}
        tone="warning"
        icon={Flag}
        message={toFlagView(flag).message}
        action={canResolve ? resolveAction : undefined}
      />
    );
  });
}
