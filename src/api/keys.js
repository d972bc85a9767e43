import {useMutation} from '@tanstack/react-query';

import {storeItem} from './cache';
import {request} from './client';
import {listKey, listPath, useSaveItem, useUnitList} from './unitLists';

const useKeys = (unitId) => useUnitList('keys', unitId);
const useSaveKey = (unitId) => useSaveItem('keys', unitId);

const useRevokeKey = (unitId) =>
  useMutation({
    mutationFn: (keyId) =>
      request('post', `${listPath('keys', unitId)}/${keyId}/revoke`),
    onSuccess: (key) => storeItem(listKey('keys', unitId), key),
  });

export {useKeys, useRevokeKey, useSaveKey};
