import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { NewDatabase } from '@/context/database-actions';
import { buildTemplates } from '@/context/database-templates';

type TemplateSheetProps = {
  /** Receives undefined for a blank database. */
  onSelect: (template: NewDatabase | undefined) => void;
  onClose: () => void;
};

export function TemplateSheet({ onSelect, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const items: MenuItem[] = [
    {
      icon: 'add',
      title: t('templates.blank'),
      detail: t('templates.blankDetail'),
      onPress: () => onSelect(undefined),
    },
    ...buildTemplates().map((template) => ({
      emoji: template.icon,
      title: template.name,
      detail: template.properties.map(({ name }) => name).join(', '),
      onPress: () => onSelect(template),
    })),
  ];
  return <MenuSheet title={t('databases.create')} items={items} onClose={onClose} />;
}
