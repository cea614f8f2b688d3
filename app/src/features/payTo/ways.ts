import type { Way, WayType } from '@friends/core/payTo/rows';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { InputOptions } from '../../ui/TextField';
import type { Emblem } from '../../ui/Tile';

export const PAY_TO: Emblem = { icon: QrCode, hue: 'amber' };

type WayField = InputOptions & { name: Exclude<keyof Way, 'type'>; label: string };

interface WayLook extends Emblem {
  label: string;
  /** What it is good for, before it is added. */
  offer: string;
  /** What the payer is shown the account as. */
  account: string;
  scanWith: string;
  fields: WayField[];
  hint?: string;
}

const HOLDER: WayField = { name: 'name', label: 'Name on the account', autoCapitalize: 'words' };
const CAMERA = 'the camera';

export const WAYS: Record<WayType, WayLook> = {
  iban: {
    label: 'Bank transfer',
    icon: Landmark,
    hue: 'blue',
    offer: 'Your IBAN, with a QR code for euros',
    account: 'IBAN',
    scanWith: 'a banking app',
    fields: [
      { name: 'account', label: 'IBAN', autoCapitalize: 'characters' },
      HOLDER,
      { name: 'bic', label: 'BIC', placeholder: 'Not needed within the EU', autoCapitalize: 'characters' },
    ],
    hint: 'Banks check the name, so write it as yours has it.',
  },
  pix: {
    label: 'Pix',
    icon: Zap,
    hue: 'green',
    offer: 'For Brazilian reais',
    account: 'Pix key',
    scanWith: 'a banking app',
    fields: [
      { name: 'account', label: 'Pix key', placeholder: 'CPF, mobile, e-mail or random key' },
      HOLDER,
      { name: 'city', label: 'City', autoCapitalize: 'words' },
    ],
  },
  upi: {
    label: 'UPI',
    icon: IndianRupee,
    hue: 'coral',
    offer: 'For Indian rupees',
    account: 'UPI ID',
    scanWith: 'a UPI app',
    fields: [{ name: 'account', label: 'UPI ID', placeholder: 'name@bank', inputMode: 'email' }, HOLDER],
  },
  paypal: {
    label: 'PayPal',
    icon: Wallet,
    hue: 'violet',
    offer: 'Your PayPal.Me link',
    account: 'PayPal.Me name',
    scanWith: CAMERA,
    fields: [{ name: 'account', label: 'PayPal.Me name or link', inputMode: 'url' }],
  },
  venmo: {
    label: 'Venmo',
    icon: CircleDollarSign,
    hue: 'blue',
    offer: 'For US dollars',
    account: 'Venmo username',
    scanWith: CAMERA,
    fields: [{ name: 'account', label: 'Venmo username' }],
  },
  revolut: {
    label: 'Revolut',
    icon: CreditCard,
    hue: 'pink',
    offer: 'The payer enters the amount',
    account: 'Revtag',
    scanWith: CAMERA,
    fields: [{ name: 'account', label: 'Revtag or link', inputMode: 'url' }],
  },
  own: {
    ...PAY_TO,
    label: 'Your own code',
    offer: 'Any other link, or the text of a QR code',
    account: 'Code',
    scanWith: 'the camera or its app',
    fields: [
      { name: 'name', label: 'Name', placeholder: 'Tikkie, Wise, Swish…', autoCapitalize: 'words' },
      { name: 'account', label: 'Link or code', multiline: true },
    ],
    hint: 'Write {amount} and {currency} where those belong, and they are filled in for each payment.',
  },
};

export const nameOfWay = ({ type, name }: Way): string => (type === 'own' && name) || WAYS[type].label;
