import { getBadgeProps, TYPE_ICONS } from './describeProposal';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';

/** What a proposal insures, with its status badge. Other props go to `ListRow`. */
export function ProposalHeading({ proposal, ...rowProps }) {
  return (
    <ListRow
      icon={TYPE_ICONS[proposal.type]}
      title={proposal.title}
      subtitle={proposal.subtitle}
      trailing={<Badge {...getBadgeProps(proposal)} />}
      {...rowProps}
    />
  );
}
