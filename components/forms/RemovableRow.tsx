import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  title: string;
  subtitle?: string;
  onRemove: () => void;
}

export function RemovableRow({ title, subtitle, onRemove }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Row>
      <Column gap="none" fills>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Hint>{subtitle}</Hint> : null}
      </Column>
      <IconButton icon="x" label={t('common.removeItem', { name: title })} onPress={onRemove} />
    </Row>
  );
}
