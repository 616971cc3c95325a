import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { IconComponent } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { ErrorCode } from '@/services/errors';

interface FailureAppearance {
  icon: IconComponent;
  tone: Tone;
  /** Whether the same code can succeed on another attempt. */
  canRetry: boolean;
}

/** The failures that have their own strings under `receiptAdvice`. */
export const IMPORT_FAILURES = {
  not_a_receipt_code: { icon: QrCode, tone: 'warning', canRetry: false },
  unsupported_state: { icon: MapPinOff, tone: 'warning', canRetry: false },
  invalid_receipt: { icon: QrCode, tone: 'error', canRetry: false },
  test_receipt: { icon: FlaskConical, tone: 'warning', canRetry: false },
  receipt_cancelled: { icon: Ban, tone: 'error', canRetry: false },
  receipt_not_transmitted: { icon: Clock, tone: 'warning', canRetry: true },
  too_many_receipt_items: { icon: ReceiptText, tone: 'error', canRetry: false },
  portal_unavailable: { icon: Landmark, tone: 'warning', canRetry: true },
  receipt_already_imported: { icon: CheckCheck, tone: 'good', canRetry: false },
  receipt_import_expired: { icon: Clock, tone: 'warning', canRetry: true },
  offline: { icon: CloudOff, tone: 'warning', canRetry: true },
} satisfies Partial<Record<ErrorCode, FailureAppearance>>;

export const OTHER_FAILURE: FailureAppearance = {
  icon: ReceiptText,
  tone: 'error',
  canRetry: true,
};

export function isImportFailure(code: ErrorCode): code is keyof typeof IMPORT_FAILURES {
  return code in IMPORT_FAILURES;
}
