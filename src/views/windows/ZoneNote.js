import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';

const ZoneNote = ({timeZone}) => {
  const {t} = useTranslation();
  return (
    <AppText variant="detail" muted>
      {t('windows.zoneNote', {zone: t(`timeZones.${timeZone}`, timeZone)})}
    </AppText>
  );
};

export default ZoneNote;
