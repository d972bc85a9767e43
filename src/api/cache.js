import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';

const queryClient = new QueryClient({
  defaultOptions: {
    // The event socket keeps data fresh, and a failure shows its own retry.
    queries: {gcTime: Infinity, staleTime: 30_000, retry: false},
    // Edits are refused while offline, never queued. They hold passwords, so they are not kept.
    mutations: {networkMode: 'always', gcTime: 0},
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'virtual-buzzer.cache',
  throttleTime: 250,
});

/** Of a paged list, only the newest page is kept for the next start. */
const firstPageOnly = (data) =>
  data?.pages
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : data;

const persistOptions = {
  queryClient,
  persister,
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a list whose last refresh failed, which is just when it is needed.
    shouldDehydrateQuery: ({state, meta}) =>
      state.data !== undefined && !meta?.fleeting,
    shouldDehydrateMutation: () => false,
    serializeData: firstPageOnly,
  },
};

/** Empties each query in place: a screen that is still open would keep showing one that was removed. */
const forgetAccountData = () => {
  queryClient
    .getQueryCache()
    .findAll({predicate: ({queryKey}) => queryKey[0] !== 'config'})
    .forEach((query) => query.reset());
  persister.removeClient();
};

/** Loads again. A request that is under way may predate the change, so it is dropped first. */
const refresh = async (queryKey) => {
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
};

/** Shows a change at once. If a request that may predate it is under way, that one starts over. */
const updateCached = (queryKey, update) => {
  queryClient.setQueryData(queryKey, (data) => data && update(data));
  if (queryClient.isFetching({queryKey})) {
    refresh(queryKey);
  }
};

/** Puts `item` into a cached list, in place of the one with its id or else at the end. */
const storeItem = (queryKey, item) =>
  updateCached(queryKey, (items) =>
    items.some(({id}) => id === item.id)
      ? items.map((other) => (other.id === item.id ? item : other))
      : [...items, item],
  );

const dropItem = (queryKey, itemId) =>
  updateCached(queryKey, (items) => items.filter(({id}) => id !== itemId));

export {
  dropItem,
  forgetAccountData,
  persistOptions,
  queryClient,
  refresh,
  storeItem,
  updateCached,
};
