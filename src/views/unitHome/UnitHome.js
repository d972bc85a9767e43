import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {useUnit} from '../../api/units';
import MissingUnit from '../../components/MissingUnit';
import Screen from '../../components/Screen';
import useLayout from '../../hooks/useLayout';
import TabBar from './TabBar';
import TabScene from './TabScene';
import {tabs} from './tabs';

const Tab = createBottomTabNavigator();

const UnitHome = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const query = useUnit(params.unitId);
  const unit = query.data;

  if (!unit) {
    return (
      <Screen title={t('units.title')}>
        <MissingUnit query={query} />
      </Screen>
    );
  }

  // The tabs share one header, which shows the action of the open one.
  const frame = ({state, descriptors, children}) => (
    <Screen
      title={unit.label}
      onBack={navigation.popToTop}
      action={descriptors[state.routes[state.index].key].options.action}
    >
      {children}
    </Screen>
  );

  return (
    <Tab.Navigator
      key={unit.id}
      layout={frame}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'top' : 'bottom',
      }}
    >
      {tabs.map(({name, icon, View}) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            icon,
            title: `${t(`unitHome.tabs.${name}`)} · ${unit.label}`,
          }}
        >
          {(props) => (
            <TabScene>
              <View unit={unit} navigation={props.navigation} />
            </TabScene>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default UnitHome;
