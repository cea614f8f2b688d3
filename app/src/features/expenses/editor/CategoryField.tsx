import { Category, guessCategory } from '@friends/core/expenses/categories';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../ui/ChoiceField';
import { Tile } from '../../../ui/Tile';
import type { Form } from '../../../ui/useForm';
import { CATEGORIES } from '../categories';
import type { Draft } from './draft';

const OPTIONS = Category.options.map((value) => ({
  value,
  label: CATEGORIES[value].label,
  leading: <Tile emblem={CATEGORIES[value]} />,
}));

export function CategoryField({ form }: { form: Form<Draft> }): ReactNode {
  const { category, description } = form.values;
  return (
    <ChoiceField
      label="Category"
      options={OPTIONS}
      value={category ?? guessCategory(description)}
      onChange={(picked) => form.set('category', picked)}
    />
  );
}
