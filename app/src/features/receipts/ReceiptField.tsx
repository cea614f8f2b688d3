import { type BillFields, prefill, type Scanned } from '@friends/core/receipts/prefill';
import type { NewAttachment } from '@friends/core/sync/files';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import type { OfBillFields } from './Findings';
import { ReceiptThumb } from './ReceiptThumb';
import { Scan } from './Scan';
import { ScanStatus, StillReading } from './ScanStatus';
import { usePickReceipt } from './usePickReceipt';
import type { ReceiptPhoto } from './useReceiptPhoto';

interface ReceiptFieldProps extends OfBillFields {
  value: NewAttachment | null;
  photo: ReceiptPhoto;
  /** What a new bill begins with, which nobody has chosen. */
  defaults: Partial<BillFields>;
}

/** A bill’s photo. A new one is read, and fills in the form. */
export function ReceiptField({ value, photo, defaults, ...form }: ReceiptFieldProps): ReactNode {
  const pick = usePickReceipt(photo.add);
  const filled = useRef<Partial<BillFields>>({});

  function fillIn(scanned: Scanned): void {
    filled.current = prefill(scanned, form.fields, defaults, filled.current);
    form.onFill(filled.current);
  }

  if (!value && !photo.isNew)
    return (
      <View style={styles.line}>
        <Chip {...pick} />
      </View>
    );
  return (
    <Card>
      <View style={styles.line}>
        <ReceiptThumb photo={value} />
        <View role="status" aria-live="polite" style={styles.status}>
          {!photo.isNew && <ScanStatus title="Receipt" detail="Kept with this expense." />}
          {photo.isNew &&
            (value ? <Scan key={value.id} fileId={value.id} onRead={fillIn} {...form} /> : <StillReading />)}
        </View>
        <IconButton label="Remove the receipt" icon={X} variant="quiet" onPress={photo.remove} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  status: { flex: 1, justifyContent: 'center', paddingVertical: space.md },
});
