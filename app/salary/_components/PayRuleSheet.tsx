import { useTranslation } from 'react-i18next';

import { PayRuleFields } from '@/components/pay/PayRuleFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { changeProfile } from '@/context/profile-store';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { PayRuleFormSchema, payRuleValues } from '@/rules/pay-rule-form';
import type { PayRule } from '@/types/profile';

type PayRuleSheetProps = { payRule: PayRule; onClose: () => void };

export function PayRuleSheet({ payRule, onClose }: PayRuleSheetProps) {
  const { t } = useTranslation();
  const form = useDraft({
    initial: payRuleValues(payRule, useToday()),
    schema: PayRuleFormSchema,
    onSave: (rule) => changeProfile(() => ({ payRule: rule })),
  });
  return (
    <FormSheet form={form} title={t('onboarding.payday')} onClose={onClose}>
      <PayRuleFields form={form} />
    </FormSheet>
  );
}
