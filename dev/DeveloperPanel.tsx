import { ENTITLEMENT_STATUSES, type Entitlement } from '@tezgah/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../src/components/common';
import { useAction } from '../src/components/feedback';
import { ChipSelector, SwitchRow, type Option } from '../src/components/forms';
import { Sheet } from '../src/components/layout';
import { useRequestSync, useServices } from '../src/store/hooks';
import { useShop } from '../src/store/shopContext';
import { devHttp, devSwitches, STORE_ANSWERS } from './devSwitches';
import { setEntitlement } from './fakeBilling';

const INTEGRATOR_ANSWERS = ['accept', 'reject', 'keep_processing', 'stall'];

function toOptions<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: value }));
}

function DeveloperSwitches(): ReactNode {
  const { api } = useServices();
  const { business, entitlement } = useShop();
  const requestSync = useRequestSync();
  const [switches, setSwitches] = useState({ ...devSwitches });
  const [integratorAnswer, setIntegratorAnswer] = useState<string | null>(null);

  function changeSwitches(change: Partial<typeof devSwitches>): void {
    setSwitches({ ...Object.assign(devSwitches, change) });
    void requestSync();
  }

  const [changeIntegratorAnswer] = useAction(async (mode: string) => {
    await devHttp.post('/integrator', { businessId: business.id, mode });
    setIntegratorAnswer(mode);
  });

  const [changeEntitlement] = useAction(async (status: Entitlement['status']) => {
    await setEntitlement(api, status);
    await requestSync();
  });

  return (
    <>
      <ChipSelector
        label="Entitlement"
        options={toOptions(ENTITLEMENT_STATUSES)}
        value={entitlement.status}
        onChange={changeEntitlement}
      />
      <ChipSelector
        label="Answer to a purchase"
        options={toOptions(STORE_ANSWERS)}
        value={switches.storeAnswer}
        onChange={(storeAnswer) => changeSwitches({ storeAnswer })}
      />
      <ChipSelector
        label="Answer to an invoice"
        options={toOptions(INTEGRATOR_ANSWERS)}
        value={integratorAnswer}
        onChange={changeIntegratorAnswer}
      />
      <SwitchRow
        label="Offline mode"
        value={switches.isOffline}
        onChange={(isOffline) => changeSwitches({ isOffline })}
      />
    </>
  );
}

/** Shown at the end of Settings. */
export function DeveloperPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label="Developer panel" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Developer panel" onClose={() => setIsOpen(false)}>
          <DeveloperSwitches />
        </Sheet>
      )}
    </>
  );
}
