import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Glyph from '../../components/Glyph';
import Touchable from '../../components/Touchable';
import useColors from '../../hooks/useColors';
import useLayout from '../../hooks/useLayout';

const TabButton = ({label, icon, selected, onPress}) => {
  const colors = useColors();
  const {isWide} = useLayout();
  const ink = selected ? colors.primary : colors.muted;

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
      contentStyle={[
        styles.content,
        isWide && [
          styles.wideContent,
          {borderColor: selected ? ink : 'transparent'},
        ],
      ]}
    >
      <View
        style={
          !isWide && [styles.pill, selected && {backgroundColor: colors.wash}]
        }
      >
        <Glyph name={icon} color={ink} size={22} />
      </View>
      <AppText
        variant={isWide ? 'label' : 'tab'}
        color={ink}
        allowFontScaling={isWide}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const TabBar = ({state, descriptors, navigation, insets}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {isWide} = useLayout();

  return (
    <View
      style={[
        {backgroundColor: colors.card, borderColor: colors.line},
        isWide
          ? styles.atTop
          : [styles.atBottom, {paddingBottom: insets.bottom}],
      ]}
    >
      <Column role="tablist" style={[styles.tabs, isWide && styles.wideTabs]}>
        {state.routes.map(({key, name}, index) => (
          <TabButton
            key={key}
            label={t(`unitHome.tabs.${name}`)}
            icon={descriptors[key].options.icon}
            selected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  atTop: {borderBottomWidth: 1},
  atBottom: {borderTopWidth: 1},
  tabs: {flexDirection: 'row'},
  wideTabs: {flexWrap: 'wrap', paddingHorizontal: space.l},
  tab: {flexGrow: 1, minWidth: 62},
  content: {alignItems: 'center', gap: 2, paddingVertical: 6},
  wideContent: {
    flexDirection: 'row',
    gap: space.s,
    padding: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 3,
  },
  pill: {
    borderRadius: radius.round,
    paddingHorizontal: space.l,
    paddingVertical: 3,
  },
});

export default TabBar;
