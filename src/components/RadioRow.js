import useColors from '../hooks/useColors';
import Glyph from './Glyph';
import Row from './Row';

const RadioRow = ({checked, ...props}) => {
  const colors = useColors();
  return (
    <Row
      role="radio"
      aria-checked={checked}
      mark={
        <Glyph
          name={checked ? 'check-circle' : 'radiobox-blank'}
          color={checked ? colors.primary : colors.outline}
        />
      }
      {...props}
    />
  );
};

export default RadioRow;
