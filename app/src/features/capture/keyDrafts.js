import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectPlace } from '../../sync/keptList';

/** For each place, `{ text, crop }`: what was left in Manual key is there when the user comes back. */
export const drafts = new Map();

/** Has the text waiting in that company's Manual key. */
export const draftKeyText = (companyId, text) => (_dispatch, getState) =>
  drafts.set(selectPlace({ session: { ...getState().session, companyId } }), { text });

/** Gives a function that opens Manual key, with the `characters` that were read and their `crop` if any. */
export function useOpenManualKey() {
  const navigation = useNavigation();
  const store = useStore();
  return ({ characters, crop } = {}) => {
    if (characters) drafts.set(selectPlace(store.getState()), { text: characters, crop });
    navigation.navigate('ManualKey');
  };
}
