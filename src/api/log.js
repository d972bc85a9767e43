import {useInfiniteQuery} from '@tanstack/react-query';

import {limits} from '../../rules/limits';
import {request} from './client';

const logKey = (unitId) => ['log', unitId];

const entriesOf = ({pages}) => pages.flatMap(({items}) => items);

/** The unit's entries, newest first, as one list that `fetchNextPage` extends. `kind` filters it. */
const useLog = (unitId, kind) =>
  useInfiniteQuery({
    queryKey: [...logKey(unitId), kind ?? 'all'],
    queryFn: ({pageParam}) =>
      request('get', `/units/${unitId}/log`, undefined, {
        params: {before: pageParam, limit: limits.logPage, type: kind},
      }),
    initialPageParam: null,
    getNextPageParam: ({next}) => next,
    select: entriesOf,
  });

export {logKey, useLog};
