import {useTranslation} from 'react-i18next';

import IconButton from '../../components/IconButton';
import useColors from '../../hooks/useColors';
import useReadOnly from '../../hooks/useReadOnly';

const directions = [
  {icon: 'arrow-up', label: 'forwarding.moveUp', step: -1},
  {icon: 'arrow-down', label: 'forwarding.moveDown', step: 1},
];

/** At the list's ends a button only fades: disabling it would throw a keyboard's focus out of the list. */
const MoveButtons = ({name, index, lastIndex, onMove}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const readOnly = useReadOnly();

  return directions.map(({icon, label, step}) => {
    const target = Math.min(Math.max(index + step, 0), lastIndex);
    return (
      <IconButton
        key={icon}
        icon={icon}
        label={t(label, {name})}
        color={target === index ? colors.line : colors.primary}
        disabled={readOnly}
        onPress={() => onMove(target)}
      />
    );
  });
};

export default MoveButtons;
