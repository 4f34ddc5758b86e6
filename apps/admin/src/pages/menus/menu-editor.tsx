import {
  type AdminMenu,
  adminMenuApi,
  type MenuFields,
  menuFields,
} from '@aaiye/schemas/admin/menu';
import { BookOpen, Plus } from 'lucide-react';
import { type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useParams } from 'react-router';

import { call } from '@/api/client';
import { type RecordKind } from '@/components/form/record-form';
import { RecordPage } from '@/components/form/record-page';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { EmptyState } from '@/components/ui/states';

import { OrderButtons } from './order-buttons';
import { SectionPanel } from './section-panel';
import { useOrderedList } from './use-ordered-list';

function Sections({ isPureVeg }: { isPureVeg?: boolean }): ReactNode {
  const [sections, addButton] = useOrderedList('sections');
  const error = useFormState<MenuFields>({ name: 'sections' }).errors.sections;
  // Elsewhere a mark must be chosen, so that no meat is shown as veg by oversight.
  const blankDish = { name: '', description: '', price: null, mark: isPureVeg ? 'veg' : null };
  return (
    <>
      {sections.keys.map((key, at) => (
        <SectionPanel key={key} index={at} blankDish={blankDish}>
          <OrderButtons list={sections} at={at} noun="section" />
        </SectionPanel>
      ))}
      {sections.keys.length === 0 && (
        <EmptyState
          icon={BookOpen}
          title="No menu yet"
          hint="Start with a section, such as Starters. Diners see the menu once you save it."
        />
      )}
      <ErrorNotice error={error?.root ?? error} />
      <Button
        ref={addButton}
        look="tinted"
        icon={Plus}
        className="scroll-my-24 self-center"
        onClick={() => sections.add({ name: '', dishes: [blankDish] })}
      >
        Add a section
      </Button>
      <p role="status" className="sr-only">
        {sections.spoken}
      </p>
    </>
  );
}

function menuOf(id: string): RecordKind<AdminMenu, MenuFields> {
  const params = { id };
  return {
    noun: 'menu',
    list: { to: `/restaurants/${id}`, label: 'Restaurant' },
    shape: menuFields,
    blank: () => ({ sections: [] }),
    titleOf: ({ name }) => `${name}’s menu`,
    load: () => call(adminMenuApi.get, { params }),
    create: (body) => call(adminMenuApi.update, { params, body }),
    update: (_, body) => call(adminMenuApi.update, { params, body }),
  };
}

export default function MenuEditor(): ReactNode {
  const { id = '' } = useParams();
  return (
    <RecordPage kind={menuOf(id)}>{(menu) => <Sections isPureVeg={menu?.pureVeg} />}</RecordPage>
  );
}
