import { formatPaise } from '@aaiye/rules/format';
import { type FieldChange } from '@aaiye/schemas/admin/audit';
import { type MenuSection, type VegMark } from '@aaiye/schemas/menu';

export const MARKS: Record<VegMark, string> = { veg: 'Veg', egg: 'Egg', nonVeg: 'Non-veg' };

function linesOf(sections: MenuSection[] | null): string[] {
  return (sections ?? []).flatMap((section) =>
    section.dishes.map(({ name, price, mark, description }) =>
      [`${name} in ${section.name}`, formatPaise(price), MARKS[mark], description]
        .filter(Boolean)
        .join(' · '),
    ),
  );
}

/** The log keeps a menu whole, and a reader wants only the dishes that differ. */
export function dishChanges({ from, to }: FieldChange): FieldChange[] {
  const [was, now] = [linesOf(from as MenuSection[] | null), linesOf(to as MenuSection[])];
  const onlyIn = (lines: string[], others: string[], field: string): FieldChange[] =>
    lines.filter((line) => !others.includes(line)).map((line) => ({ field, from: null, to: line }));
  const changes = [...onlyIn(was, now, 'takenOff'), ...onlyIn(now, was, 'putOn')];
  return changes.length ? changes : [{ field: 'menu', from: null, to: 'Rearranged' }];
}
