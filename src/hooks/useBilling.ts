import { useMutation, useQuery } from '@tanstack/react-query';

import { noteStoreAnswer } from '@/src/billing/billing';
import { createLocalBilling } from '@/src/billing/localBilling';
import { reportFailedWrite } from '@/src/feedback/failures';
import { journal } from '@/src/records/deviceJournal';
import { queries } from '@/src/shell/queries';

import { useSnapshot } from './useRecords';

const PRICE_RETRY_MS = 2000;

const billing = createLocalBilling(journal.platform.storage);

/** Asks the store on start and foreground. While it cannot be reached, nothing changes. */
export function useEntitlementCheck(): void {
  const farmId = useSnapshot(({ head }) => head.farm?.id);
  const check = async (): Promise<boolean> => {
    const active = await billing.isPremium();
    await journal.run(noteStoreAnswer(active)).catch(reportFailedWrite);
    return active;
  };
  useQuery(
    { queryKey: ['entitlement', farmId], queryFn: check, enabled: farmId !== undefined, notifyOnChangeProps: [] },
    queries,
  );
}

interface Shop {
  price: string | undefined;
  failed: boolean;
  nothingToRestore: boolean;
  order: (what: 'purchase' | 'restore') => void;
}

export function useShop(): Shop {
  const price = useQuery(
    {
      queryKey: ['price'],
      queryFn: () => billing.getPrice(),
      retry: false,
      refetchInterval: ({ state }) => state.data === undefined && PRICE_RETRY_MS,
    },
    queries,
  );
  const order = useMutation(
    {
      async mutationFn(what: 'purchase' | 'restore') {
        // Nothing is bought while its price cannot be shown.
        if (price.data === undefined) await price.refetch({ throwOnError: true });
        return billing[what]();
      },
      onSuccess: (active) => journal.run(noteStoreAnswer(active, true)).catch(reportFailedWrite),
    },
    queries,
  );
  return {
    price: price.data,
    failed: order.isIdle ? price.isError : order.isError,
    nothingToRestore: order.data === false,
    order: order.mutate,
  };
}
