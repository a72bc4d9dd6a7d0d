import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { RemoteFallback } from '../../ui/remote-content';
import { ListScreen, Screen } from '../../ui/screen';

interface AuthorListScreenProps {
  header?: ReactNode;
  query: UseQueryResult<{ authors: { id: string; name: string }[] }>;
  emptyState: ReactNode;
  removeLabel: string;
  onRemove: (authorId: string) => Promise<unknown>;
}

/** Lists blocked or banned authors, each with a button that lifts the restriction. */
export function AuthorListScreen({
  header,
  query,
  emptyState,
  removeLabel,
  onRemove,
}: AuthorListScreenProps): ReactNode {
  const authors = query.data?.authors ?? [];
  if (authors.length === 0) {
    return <Screen header={header}>{query.data ? emptyState : <RemoteFallback query={query} />}</Screen>;
  }

  return (
    <ListScreen
      header={header}
      data={authors}
      keyExtractor={(author) => author.id}
      renderItem={({ item: { id, name }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === authors.length - 1}>
          <ListRow
            title={name}
            leading={<Avatar name={name} />}
            trailing={<Button variant="text" color="mind" label={removeLabel} onPress={() => onRemove(id)} />}
          />
        </CardSegment>
      )}
    />
  );
}
