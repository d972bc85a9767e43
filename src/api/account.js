import {useMutation, useQuery} from '@tanstack/react-query';

import {signedIn, signedOut} from '../redux/session';
import store from '../redux/store';
import {queryClient, updateCached} from './cache';
import {request} from './client';
import {endsToken, replaceSession} from './session';
import useCreate from './useCreate';

const accountKey = ['account'];

const startSession = ({token, user}) => {
  queryClient.setQueryData(accountKey, user);
  store.dispatch(signedIn(token));
};

const useAccount = () =>
  useQuery({queryKey: accountKey, queryFn: () => request('get', '/account')});

const useSignUp = () => {
  const create = useCreate();
  return useMutation({
    mutationFn: (values) =>
      create('/auth/signup', {...values, language: store.getState().language}),
    onSuccess: startSession,
  });
};

const useSignIn = () =>
  useMutation({
    mutationFn: (values) => request('post', '/auth/signin', values),
    onSuccess: startSession,
  });

const useForgotPassword = () =>
  useMutation({
    mutationFn: (values) => request('post', '/auth/forgot', values),
  });

const useResetPassword = () =>
  useMutation({
    mutationFn: (values) => request('post', '/auth/reset', values),
    // The link may be opened where someone else is signed in.
    onSuccess: ({token}) => replaceSession(token),
  });

const useChangeAccount = () =>
  useMutation({
    mutationFn: (changes) => request('patch', '/account', changes),
    onSuccess: (user) => updateCached(accountKey, () => user),
  });

const useChangePassword = () =>
  useMutation({
    mutationKey: endsToken,
    mutationFn: (values) => request('post', '/account/password', values),
    onSuccess: startSession,
  });

/** The device forgets the account even when the server cannot be told. */
const useSignOut = () =>
  useMutation({
    mutationKey: endsToken,
    mutationFn: () =>
      request('post', '/auth/signout', undefined, {timeout: 3000}),
    onSettled: () => store.dispatch(signedOut()),
  });

const useDeleteAccount = () =>
  useMutation({
    mutationKey: endsToken,
    mutationFn: (values) => request('delete', '/account', values),
    onSuccess: () => store.dispatch(signedOut()),
  });

export {
  accountKey,
  useAccount,
  useChangeAccount,
  useChangePassword,
  useDeleteAccount,
  useForgotPassword,
  useResetPassword,
  useSignIn,
  useSignOut,
  useSignUp,
};
