import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { enterThrough } from './session';

/** What a sign-up, a reset or an invitation answers when it has been carried out already. */
const SPENT = ['email_taken', 'link_expired'];

/**
 * Gives `enter(body)` for a route that works once. If an earlier try went unanswered, "spent" may be
 * its echo, and then the body's email and password sign in.
 */
export function useEnter(path) {
  const dispatch = useDispatch();
  const inDoubt = useRef(false);
  return async body => {
    try {
      await dispatch(enterThrough(path, body));
    } catch (error) {
      inDoubt.current ||= !error.status || error.status >= 500 || error.code === 'unreachable';
      if (!inDoubt.current || !SPENT.includes(error.code)) throw error;
      const { email, password } = body;
      await dispatch(enterThrough('/auth/sign-in', { email, password })).catch(failure => {
        throw failure.code === 'wrong_credentials' ? error : failure;
      });
    }
  };
}

/** A link's screen outlives a sign-in, so it closes itself once the app's own screens exist. */
export function useEnterAndClose(path) {
  const enter = useEnter(path);
  const navigation = useNavigation();
  const [entered, setEntered] = useState(false);
  useEffect(() => {
    if (entered) navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  }, [entered, navigation]);
  return body => enter(body).then(() => setEntered(true));
}
