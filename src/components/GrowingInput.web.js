import {useState} from 'react';

import Input from './Input';

const GrowingInput = (props) => {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Input
      multiline
      rows={1}
      contentStyle={{minHeight}}
      onContentSizeChange={({nativeEvent}) =>
        setMinHeight(nativeEvent.contentSize.height)
      }
      {...props}
    />
  );
};

export default GrowingInput;
