import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {describeWindow} from '../../../rules/windowText';
import {space} from '../../assets/theme';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';

/** A key or a schedule in its list: a Row with its window in words, and `status` as a StatusChip. */
const WindowRow = ({item, status, ...rowProps}) => {
  const {t, i18n} = useTranslation();
  const summary = describeWindow(item, i18n.language, (phrase, values) =>
    t(`windows.summary.${phrase}`, values),
  );

  return (
    <Row detail={summary} {...rowProps}>
      <View style={styles.status}>
        <StatusChip {...status} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  status: {alignItems: 'flex-start', marginTop: space.xs},
});

export default WindowRow;
