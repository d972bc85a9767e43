import {useKeys} from '../../api/keys';
import WindowList from '../windows/WindowList';
import KeyRow from './KeyRow';

const isActive = ({status}) => status === 'active';

const activeThenNewest = (one, other) =>
  isActive(other) - isActive(one) ||
  Date.parse(other.createdAt) - Date.parse(one.createdAt);

const Keys = ({unit, navigation}) => {
  const keys = useKeys(unit.id);
  const openForm = (keyId) =>
    navigation.navigate('keyForm', {unitId: unit.id, keyId});

  return (
    <WindowList
      words="keys"
      icon="key-variant"
      query={keys}
      items={keys.data && [...keys.data].sort(activeThenNewest)}
      renderRow={(item) => (
        <KeyRow
          unit={unit}
          virtualKey={item}
          onEdit={() => openForm(item.id)}
        />
      )}
      onAdd={() => openForm()}
    />
  );
};

export default Keys;
