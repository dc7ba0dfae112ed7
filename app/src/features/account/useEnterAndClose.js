import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { enterThrough } from './session';

/** A link's screen outlives a sign-in, so it closes itself once the app's own screens exist. */
export function useEnterAndClose(path) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [entered, setEntered] = useState(false);
  useEffect(() => {
    if (entered) navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  }, [entered, navigation]);
  return body => dispatch(enterThrough(path, body)).then(() => setEntered(true));
}
