import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` as soon as there is data, cached or fresh; until then a skeleton or the error. */
export default function QueryView({
  query,
  skeleton = <Skeleton />,
  isCompact,
  children,
}) {
  const data = query.items ?? query.data;
  if (data !== undefined) {
    return children(data);
  }
  return query.error ? (
    <ErrorState
      error={query.error}
      onRetry={query.refetch}
      isCompact={isCompact}
    />
  ) : (
    skeleton
  );
}
