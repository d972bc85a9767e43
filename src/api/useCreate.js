import {nanoid} from '@reduxjs/toolkit';
import {useRef} from 'react';

import {request} from './client';

/** Returns a POST whose retries with the same body share an Idempotency-Key, so a time-out makes no second copy. */
const useCreate = () => {
  const attempt = useRef(null);

  return async (url, body) => {
    const content = JSON.stringify([url, body]);
    if (attempt.current?.content !== content) {
      attempt.current = {content, key: nanoid()};
    }
    const created = await request('post', url, body, {
      headers: {'Idempotency-Key': attempt.current.key},
    });
    attempt.current = null;
    return created;
  };
};

export default useCreate;
