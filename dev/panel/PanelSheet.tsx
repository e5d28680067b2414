import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/context/locale-store';
import { premiumStore } from '@/context/premium-store';
import { eraseAllData } from '@/context/restore-actions';
import { useOverlay } from '@/hooks/useOverlay';
import { useIsPremium } from '@/hooks/usePremium';

import { loadSample } from '../samples';
import { DevSettingRow } from './DevSettingRow';
import { ScheduledReminders } from './ScheduledReminders';
import { WidgetPreview } from './WidgetPreview';

type PanelSheetProps = { onClose: () => void };

export function PanelSheet({ onClose }: PanelSheetProps) {
  const sheet = useOverlay(onClose);
  const { language } = useLocale();
  const isPremium = useIsPremium();
  return (
    <Sheet overlay={sheet} title="Dev panel">
      <WidgetPreview closePanel={sheet.close} />
      <DevSettingRow
        name="permission"
        title="Notification permission"
        values={['undetermined', 'granted', 'denied']}
      />
      <DevSettingRow
        name="permissionResponse"
        title="Response to a permission request"
        values={['granted', 'denied']}
      />
      <DevSettingRow name="storeStatus" title="App store" values={['reachable', 'unreachable']} />
      <DevSettingRow
        name="purchaseOutcome"
        title="Purchase outcome"
        values={['purchased', 'cancelled', 'failed']}
      />
      <DevSettingRow name="pastPurchase" title="Past purchase" values={['none', 'found']} />
      {isPremium && (
        <Button
          variant="secondary"
          label="Remove premium"
          onPress={() => premiumStore.update(() => false)}
        />
      )}
      <DevSettingRow
        name="backupStatus"
        title="Backup store"
        values={['ready', 'offline', 'unreachable', 'refused']}
      />
      <DevSettingRow name="adOutcome" title="Ad" values={['loads', 'fails']} />
      <Group title="Replace all data with">
        <ListRow
          title="Typical sample"
          detail="2 years, 500 entries, 10 projects"
          onPress={() => sheet.close(() => loadSample('typical', language))}
        />
        <ListRow
          title="Large sample"
          detail="20 years, 5,000 entries, 100 projects"
          onPress={() => sheet.close(() => loadSample('large', language))}
        />
        <ListRow
          title="Nothing"
          detail="Back to the welcome screen"
          onPress={() => sheet.close(eraseAllData)}
        />
      </Group>
      <ScheduledReminders />
    </Sheet>
  );
}
