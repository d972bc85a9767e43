import {useTranslation} from 'react-i18next';

import IconButton from '../../components/IconButton';
import useColors from '../../hooks/useColors';
import WindowRow from '../windows/WindowRow';
import useShareKey from './useShareKey';

const statusTones = {active: 'success', expired: 'neutral', revoked: 'danger'};

const KeyRow = ({unit, virtualKey, onEdit}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const shareKey = useShareKey(unit);
  const {holderName, status} = virtualKey;
  const isActive = status === 'active';

  return (
    <WindowRow
      item={virtualKey}
      icon="key-variant"
      tone={isActive ? 'brand' : 'neutral'}
      title={holderName}
      status={{label: t(`keys.status.${status}`), tone: statusTones[status]}}
      onPress={status === 'revoked' ? undefined : onEdit}
      controls={
        isActive && (
          <IconButton
            icon="share-variant"
            color={colors.primary}
            label={t('keys.share.withName', {name: holderName})}
            onPress={() => shareKey(virtualKey)}
          />
        )
      }
    />
  );
};

export default KeyRow;
