import Input from './Input';

/** A text box as tall as its text, which phones do by themselves. */
const GrowingInput = (props) => (
  <Input multiline scrollEnabled={false} {...props} />
);

export default GrowingInput;
