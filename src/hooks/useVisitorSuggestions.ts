import {useListVisitorSuggestionsQuery} from '../api/generated';
import {authorizations} from '../store/collections/authorizations';
import {selectListedVisits} from '../store/collections/visits';
import {useAppSelector} from '../store/hooks';
import {isHistorySearch} from '../utils/search';
import {isSameVisitor, searchVisitors, type KnownVisitor} from '../utils/visitors';
import {useDebouncedValue} from './useDebouncedValue';

const MAX_SUGGESTION_COUNT = 4;

/** Returns regular and earlier visitors that match `search`. Offline, only the cached ones. */
export function useVisitorSuggestions(search: string): KnownVisitor[] {
  const regularVisitors = useAppSelector(authorizations.selectRows);
  const cachedVisits = useAppSelector(selectListedVisits);
  const debouncedSearch = useDebouncedValue(search);
  const {data} = useListVisitorSuggestionsQuery(
    {search: debouncedSearch},
    {skip: !isHistorySearch(debouncedSearch)},
  );
  if (!isHistorySearch(search)) {
    return [];
  }

  const suggestions: KnownVisitor[] = [];
  for (const visitor of searchVisitors(
    [...regularVisitors, ...(data?.results ?? []), ...cachedVisits],
    search,
  )) {
    if (
      suggestions.length < MAX_SUGGESTION_COUNT &&
      !suggestions.some(suggestion => isSameVisitor(suggestion, visitor))
    ) {
      suggestions.push(visitor);
    }
  }
  return suggestions;
}
