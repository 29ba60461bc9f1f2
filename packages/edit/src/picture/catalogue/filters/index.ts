import type { FilterLook } from '../look';
import { everydayFilters, foodFilters, portraitFilters } from './everyday';
import { blackAndWhiteFilters, filmFilters } from './film';
import { festiveFilters, landscapeFilters, nightFilters } from './outdoors';

export const FILTERS: readonly FilterLook[] = [
  ...everydayFilters,
  ...portraitFilters,
  ...filmFilters,
  ...festiveFilters,
  ...foodFilters,
  ...landscapeFilters,
  ...nightFilters,
  ...blackAndWhiteFilters,
];
