import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius, raised, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Glyph from '../../components/Glyph';
import StatusChip from '../../components/StatusChip';
import Touchable from '../../components/Touchable';
import useColors from '../../hooks/useColors';
import usePrice from '../../hooks/usePrice';

/** `saving` is in cents a year. */
const PlanCard = ({plan, saving, chosen, onPress}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const price = usePrice();
  const {planInterval, amount, currency} = plan;

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.card,
        chosen
          ? {backgroundColor: colors.wash, borderColor: colors.primary}
          : {backgroundColor: colors.card, borderColor: colors.card},
      ]}
      contentStyle={styles.content}
    >
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="heading">
            {t(`plans.intervals.${planInterval}`)}
          </AppText>
          {saving > 0 && (
            <StatusChip
              tone="success"
              label={t('plans.saving', {
                price: price({amount: saving, currency}),
              })}
            />
          )}
        </View>
        <AppText muted>
          <AppText variant="display">{price(plan)}</AppText>
          {` ${t(`plans.per.${planInterval}`, {currency})}`}
        </AppText>
        <AppText variant="detail" muted>
          {t(`plans.pitch.${planInterval}`, {
            monthly: price({amount: amount / 12, currency}),
          })}
        </AppText>
      </View>
      <Glyph
        name={chosen ? 'check-circle' : 'radiobox-blank'}
        color={chosen ? colors.primary : colors.outline}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, borderWidth: 2, ...raised},
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.s,
    padding: space.l - 2,
  },
  words: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
});

export default PlanCard;
