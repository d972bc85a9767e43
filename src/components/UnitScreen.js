import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useUnit} from '../api/units';
import EmptyState from './EmptyState';
import Loaded from './Loaded';
import Page from './Page';
import Screen from './Screen';

/** A Screen that calls `children` with its unit, or says why there is none. */
const UnitScreen = ({unitId, children, ...screenProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useUnit(unitId);

  const missing = () => (
    <EmptyState
      icon="home-search-outline"
      tone="neutral"
      title={t('units.missing.title')}
      text={t('units.missing.text')}
      action={{label: t('units.missing.action'), onPress: navigation.popToTop}}
    />
  );

  return (
    <Screen {...screenProps}>
      {query.data ? (
        children(query.data)
      ) : (
        <Page>
          <Loaded query={query}>{missing}</Loaded>
        </Page>
      )}
    </Screen>
  );
};

export default UnitScreen;
