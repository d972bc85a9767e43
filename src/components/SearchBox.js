import Input from './Input';

const SearchBox = ({label, ...props}) => (
  <Input
    aria-label={label}
    placeholder={label}
    autoCorrect={false}
    enterKeyHint="search"
    {...props}
  />
);

export default SearchBox;
