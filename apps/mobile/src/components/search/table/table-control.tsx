import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { useNow } from '@/store/clock';
import { setTable, useSearchStore } from '@/store/search';

import { tableLabel } from './choices';
import { TableForm } from './table-form';

/** Says when and for how many a table is wanted, and opens the sheet that changes it. */
export function TableControl(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'search.table' });
  const now = useNow();
  const table = useSearchStore((search) => search.table);
  const [isOpen, setIsOpen] = useState(false);
  const label = table && tableLabel(table, now);

  return (
    <>
      <Row gap="sm">
        <Column grow>
          <Chip
            icon="calendar-outline"
            look={table ? 'tinted' : 'plain'}
            label={label ?? t('title')}
            spokenLabel={label && t('change', { label })}
            onPress={() => {
              Keyboard.dismiss();
              setIsOpen(true);
            }}
          />
        </Column>
        {table && (
          <IconButton icon="close" label={t('clear')} onPress={() => setTable(undefined)} />
        )}
      </Row>
      <Sheet isOpen={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <TableForm
          initial={table}
          onSubmit={(wanted) => {
            setTable(wanted);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
