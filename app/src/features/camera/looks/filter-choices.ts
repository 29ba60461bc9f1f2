import { FILTERS } from '@svs/edit';

import { useOfferedLooks } from '@/features/looks/use-offered-looks';

export interface FilterChoice {
  id: string | null;
  name: string;
}

export const NO_FILTER: FilterChoice = { id: null, name: 'None' };

export const useFilterChoices = (): FilterChoice[] => [NO_FILTER, ...useOfferedLooks(FILTERS)];
