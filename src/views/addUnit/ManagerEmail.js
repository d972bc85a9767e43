import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useChangeUnit} from '../../api/units';
import {languageOptions} from '../../assets/i18n';
import {space} from '../../assets/theme';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import CopyButton from '../../components/CopyButton';
import GrowingInput from '../../components/GrowingInput';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import FieldFrame from '../../components/form/FieldFrame';
import {composeMail} from '../../native/mail';
import StepIntro from './StepIntro';
import {finishSetup} from './setupFlow';
import useManagerEmail from './useManagerEmail';

const ManagerEmail = ({unit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const email = useManagerEmail(unit);
  const changeUnit = useChangeUnit(unit.id);
  const [noMailApp, setNoMailApp] = useState(false);
  const told = unit.managerTold || !changeUnit.isIdle;

  const markTold = () => changeUnit.mutate({managerTold: true});

  const openComposer = async () => {
    const opened = await composeMail(email);
    setNoMailApp(!opened);
    if (opened) {
      markTold();
    }
  };

  const footer = (
    <>
      {noMailApp && (
        <Notice tone="danger" text={t('addUnit.email.noMailApp')} />
      )}
      <View style={styles.pair}>
        <Button
          kind={told ? 'tinted' : 'filled'}
          icon="email-outline"
          label={t('addUnit.email.open')}
          style={styles.half}
          onPress={openComposer}
        />
        <CopyButton
          text={`${email.subject}\n\n${email.body}`}
          label={t('common.copy')}
          style={styles.half}
          onCopied={markTold}
        />
      </View>
      <Button
        kind={told ? 'filled' : 'plain'}
        label={t(told ? 'common.done' : 'addUnit.email.later')}
        onPress={() => finishSetup(navigation, unit.id)}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <StepIntro step="email" unit={unit} />
      {['subject', 'body'].map((part) => (
        <FieldFrame key={part} label={t(`addUnit.email.${part}`)}>
          <GrowingInput
            aria-label={t(`addUnit.email.${part}`)}
            value={email[part]}
            onChangeText={(text) => email.edit({[part]: text})}
          />
        </FieldFrame>
      ))}
      {email.isEdited ? (
        <Button
          kind="plain"
          small
          icon="restore"
          label={t('addUnit.email.restore')}
          onPress={() => email.startOver(email.language)}
        />
      ) : (
        <FieldFrame label={t('addUnit.email.language')}>
          <Choices
            label={t('addUnit.email.language')}
            options={languageOptions}
            value={email.language}
            onChange={email.startOver}
          />
        </FieldFrame>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  half: {flexGrow: 1},
});

export default ManagerEmail;
