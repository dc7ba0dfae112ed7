import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import * as storage from '../../../platform/storage';
import { selectScope } from '../../../store/scope';
import { selectCompany } from '../../../store/slices/session';
import { useMembersQuery } from '../../companies';
import { useToday } from '../../standing';

const NEW_FOR_MS = 60 * 86_400_000;

const wasScanned = ({ source, arrivedAt }) =>
  arrivedAt || source === 'barcode' || source === 'qrcode';

/** Whether the list was finished or put away on this device, or null until that is known. */
function useHidden(name) {
  const [hidden, setHidden] = useState(null);
  useEffect(
    () =>
      void storage
        .read(name)
        .then(Boolean, () => false)
        .then(setHidden),
    [name],
  );
  function hide() {
    setHidden(true);
    // If this is not kept, the list only shows again.
    storage.write({ [name]: 'hidden' }).catch(() => {});
  }
  return [hidden, hide];
}

/** The first steps of a new company, for its admin. There are none once they are done or hidden. */
export function useChecklist(documents, isWanted) {
  const company = useSelector(selectCompany);
  const [hidden, hide] = useHidden(`${useSelector(selectScope)}/checklist/${company?.id}`);
  const isNew = useToday() - Date.parse(company?.createdAt) < NEW_FOR_MS;
  const applies = isWanted && isNew && company.role === 'admin' && hidden === false;
  const { data: members } = useMembersQuery(company?.id, { skip: !applies });
  const scanned = useMemo(() => applies && documents.some(wasScanned), [applies, documents]);
  // Offline nothing here can be done but a scan, and whether anyone was invited is not known.
  if (!applies || !members) return { steps: [], hide };

  const invited = members.items.length > 1 || members.invitations.length > 0;
  const steps = [
    {
      name: 'certificate',
      icon: 'certificate',
      screen: 'Certificate',
      done: Boolean(company.certificate),
    },
    { name: 'receiving', icon: 'inbox', screen: 'Receiving', done: company.receiveAutomatically },
    { name: 'scan', icon: 'barcode', screen: 'Scanner', done: scanned },
    { name: 'invite', icon: 'user-plus', screen: 'Members', done: invited },
  ];
  return { steps, hide };
}
