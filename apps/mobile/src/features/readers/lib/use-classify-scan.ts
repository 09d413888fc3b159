import { classifyScan, type Scan } from '@/domain/scan';
import { getNow, selectPartners, selectVoucherByHash, useAppStore, useLounge } from '@/store';

/** Returns a function that classifies scanned text against the policy cached at that moment. */
export function useClassifyScan(): (text: string) => Scan {
  const store = useAppStore();
  const lounge = useLounge();
  return (text) => {
    const state = store.getState();
    const context = {
      lounge,
      partners: selectPartners(state),
      findVoucher: (codeHash: string) => selectVoucherByHash(state, codeHash),
    };
    return classifyScan(text, context, store.dispatch(getNow()).getTime());
  };
}
