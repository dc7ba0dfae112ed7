import { useNavigation } from '@react-navigation/native';
import { EVENT_CODES, eventsReleasingXml, nextStepOf } from '@taxdocs/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../../forms';
import { selectCompany } from '../../../store/slices/session';
import { queueConsults } from '../../../sync/actions';
import { usePickFile } from '../../capture';
import { EventSheet } from '../../events';

const ORDER = ['consult', 'aware', 'conclude', 'receive', 'coming', 'import'];

/**
 * Core's next steps for the current company's `documents`, as `{ name, count, run }`, each for all the
 * documents that need it. Draw `sheet` too. `onLeave` is called before another screen opens.
 */
export function useNextSteps(documents, onLeave) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pickFile = usePickFile();
  const company = useSelector(selectCompany);
  const [declaring, setDeclaring] = useState(null);
  const [hasAsked, setHasAsked] = useState(false);

  const needing = Object.fromEntries(ORDER.map(name => [name, []]));
  for (const document of documents) {
    const isOurs = !document.companyId || document.companyId === company?.id;
    if (isOurs) needing[nextStepOf(document, company)]?.push(document);
  }

  const consulting = useAction(async () => {
    const queued = await dispatch(queueConsults(needing.consult.map(each => each.accessKey)));
    if (!queued.some(each => each.operationId)) throw queued[0];
    setHasAsked(true);
  });
  const declare = (name, only) => setDeclaring({ documents: needing[name], only });
  const actions = {
    consult: consulting.run,
    aware: () => declare('aware', [EVENT_CODES.aware]),
    conclude: () => declare('conclude', eventsReleasingXml(needing.conclude[0])),
    receive() {
      onLeave?.();
      navigation.navigate('Receiving');
    },
    // iOS opens a picker only over a sheet that is still there.
    import: () => pickFile().then(onLeave),
  };
  const close = () => setDeclaring(null);

  return {
    steps: ORDER.filter(name => needing[name].length > 0).map(name => ({
      name,
      count: needing[name].length,
      run: actions[name],
    })),
    importXml: actions.import,
    isConsulting: hasAsked && needing.consult.length > 0,
    failure: consulting.failure,
    sheet: declaring && (
      <EventSheet
        visible
        {...declaring}
        onClose={close}
        // With one document the sheet tells the outcome by itself.
        onQueued={declaring.documents.length > 1 ? close : undefined}
      />
    ),
  };
}
