import { useStore } from 'zustand';
import type { FakePhone } from '../standIns/fakePhone';
import { PURCHASE_CHOICES, type PurchaseChoice } from '../standIns/phoneState';
import { Section } from './Section';

const OUTCOME_NAMES: Record<PurchaseChoice, string> = {
  SUCCESS: 'Success',
  PENDING: 'Pending',
  CANCELLED: 'Cancelled',
  ALREADY_OWNED: 'Already owned',
  REFUSED: 'Refused',
};

const ACCOUNT_TEXTS = {
  EMPTY: 'This account has bought nothing.',
  PENDING: 'This account has a payment pending.',
  UNFINISHED: 'This account has paid, but the app has not saved the unlock.',
  OWNED: 'This account owns the unlock.',
};

export function StoreSection({ phone }: { phone: FakePhone }) {
  const { purchaseOutcome, storeAccount } = useStore(phone.state);

  return (
    <Section title="Store">
      <p>{ACCOUNT_TEXTS[storeAccount]}</p>
      <label>
        Purchase outcome
        <select
          value={purchaseOutcome}
          onChange={event => phone.setPurchaseOutcome(event.target.value as PurchaseChoice)}
        >
          {PURCHASE_CHOICES.map(choice => (
            <option key={choice} value={choice}>
              {OUTCOME_NAMES[choice]}
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        <button disabled={storeAccount !== 'PENDING'} onClick={phone.completePendingPurchase}>
          Complete pending purchase
        </button>
        <button disabled={storeAccount === 'EMPTY'} onClick={phone.emptyStoreAccount}>
          Empty the account
        </button>
      </div>
    </Section>
  );
}
