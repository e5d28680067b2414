import { useTranslation } from 'react-i18next';

import { TrackingStartFields, TrackingStartSchema } from '@/components/pay/TrackingStartFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { changeProfile } from '@/context/profile-store';
import { useDraft } from '@/hooks/useDraft';
import type { Day } from '@/types/primitives';

type TrackingStartSheetProps = { trackingStart: Day; onClose: () => void };

export function TrackingStartSheet({ trackingStart, onClose }: TrackingStartSheetProps) {
  const { t } = useTranslation();
  const form = useDraft({
    initial: { trackingStart },
    schema: TrackingStartSchema,
    onSave: (change) => changeProfile(() => change),
  });
  return (
    <FormSheet form={form} title={t('onboarding.tracking')} onClose={onClose}>
      <TrackingStartFields form={form} />
    </FormSheet>
  );
}
