import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. A virtualized list uses `ListCardItem` instead. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padded={false} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
