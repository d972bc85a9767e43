import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from './EmptyState';
import Loaded from './Loaded';
import Page from './Page';

/**
 * For a form that edits one item of a list, or adds one when there is no `id`: calls `children(item, items)`.
 * The item stays as first found, so a change from another device never takes typed text away.
 */
const LoadedItem = ({query, id, children}) => {
  const {t} = useTranslation();
  const [item, setItem] = useState();
  const found = query.data?.find((candidate) => candidate.id === id);
  if (found && !item) {
    setItem(found);
  }

  if (query.data && (item || !id)) {
    return children(item, query.data);
  }
  return (
    <Page>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={t('errors.not_found')}
          />
        )}
      </Loaded>
    </Page>
  );
};

export default LoadedItem;
