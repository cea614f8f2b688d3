import type { DishRow } from '@friends/core/menu/rows';
import type { ReactNode } from 'react';
import { hueOf } from '../../../ui/theme';
import { Tile } from '../../../ui/Tile';
import { TOOLS } from '../../groups/emblems';

export function DishTile({ dish }: { dish: DishRow }): ReactNode {
  return <Tile emblem={{ icon: TOOLS.menu.icon, hue: hueOf(dish.id) }} />;
}
