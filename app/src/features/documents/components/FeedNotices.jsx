import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { selectBranches } from '../../../store/slices/session';
import { FeedNotice, feedTrouble } from '../../events';

/** Why the authority's feed brings nothing: to the company, or to each branch by its name. */
export function FeedNotices({ branchNames }) {
  const { t } = useTranslation();
  const branches = useSelector(selectBranches);
  if (!branchNames) return <FeedNotice />;
  return branches
    .filter(branch => feedTrouble(t, branch))
    .map(branch => (
      <Notice key={branch.id} tone="bad">
        {`${branchNames.get(branch.id)}: ${feedTrouble(t, branch)}`}
      </Notice>
    ));
}
