import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLog} from '../../api/log';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import EntryRow from '../../components/EntryRow';
import LogFilter from './LogFilter';
import LogFooter from './LogFooter';

const Log = ({unit: {id, timeZone}}) => {
  const {t} = useTranslation();
  const [kind, setKind] = useState();
  const log = useLog(id, kind);
  const renderRow = useCallback(
    (entry) => <EntryRow entry={entry} timeZone={timeZone} />,
    [timeZone],
  );

  const loadOlder = () => {
    if (log.hasNextPage && !log.isFetching && !log.isFetchNextPageError) {
      log.fetchNextPage();
    }
  };

  return (
    <CardList
      query={log}
      renderRow={renderRow}
      header={<LogFilter kind={kind} timeZone={timeZone} onChange={setKind} />}
      empty={
        <EmptyState
          icon="history"
          title={t('log.empty')}
          text={t(kind ? 'log.emptyFiltered' : 'log.about')}
        />
      }
      ListFooterComponent={log.hasNextPage && <LogFooter log={log} />}
      onEndReached={loadOlder}
      // Small batches and a short window keep each step of a scroll brief.
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      windowSize={5}
    />
  );
};

export default Log;
