import { searchText } from '@event-companion/contract/shared/search';
import type { UserRow } from './tables';

export function searchColumns(person: {
  name: string;
  email: string;
  company?: string | null;
}): Pick<UserRow, 'publicSearch' | 'staffSearch'> {
  return {
    publicSearch: searchText(person.name, person.company),
    staffSearch: searchText(person.name, person.company, person.email),
  };
}
