import { PAYPAL_CURRENCIES } from '@/data/paypalCurrencies';
import { operatorSettingsSchema } from '@/shared/money/operatorSettings';

const HOLDER = 'Valisa Escrow Ltd';
const EVM_ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';

/** Example accounts that belong to no operator. The PayPal fees equal those that the stand-in charges. */
export const SAMPLE_OPERATOR_SETTINGS = operatorSettingsSchema.parse({
  accounts: [
    {
      id: 'bank-eur',
      method: 'bank',
      currency: 'EUR',
      bankName: 'Example Bank Frankfurt',
      holder: HOLDER,
      accountNumber: 'DE89 3704 0044 0532 0130 00',
      bic: 'COBADEFFXXX',
    },
    {
      id: 'bank-usd',
      method: 'bank',
      currency: 'USD',
      bankName: 'Example Bank New York',
      holder: HOLDER,
      accountNumber: 'Routing 110000000 account 000123456789',
    },
    {
      id: 'bank-gbp',
      method: 'bank',
      currency: 'GBP',
      bankName: 'Example Bank London',
      holder: HOLDER,
      accountNumber: 'GB82 WEST 1234 5698 7654 32',
    },
    {
      id: 'usdc-ethereum',
      method: 'crypto',
      currency: 'USD',
      asset: 'USDC',
      network: 'Ethereum',
      address: EVM_ADDRESS,
    },
    {
      id: 'usdt-tron',
      method: 'crypto',
      currency: 'USD',
      asset: 'USDT',
      network: 'TRON',
      address: 'TLm9SoCUWrPvP1k15JoyyWXf2qrnUisUxQ',
    },
    {
      id: 'eurc-base',
      method: 'crypto',
      currency: 'EUR',
      asset: 'EURC',
      network: 'Base',
      address: EVM_ADDRESS,
    },
  ],
  fees: {
    paypal: {
      payment: {
        basisPoints: 499,
        fixed: Object.fromEntries([...PAYPAL_CURRENCIES].map((code) => [code, 49])),
      },
      payout: { basisPoints: 200 },
    },
    crypto: { payout: { fixed: { USD: 100, EUR: 100 } } },
  },
});
