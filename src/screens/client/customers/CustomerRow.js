import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';

export default function CustomerRow({ customer, ...props }) {
  const trailing = customer.syncState && (
    <SyncBadge syncState={customer.syncState} />
  );
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={customer.email}
      subtitleLineCount={1}
      trailing={trailing}
      {...props}
    />
  );
}
