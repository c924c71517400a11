import type { ReactElement } from 'react';
import { SectionList, type SectionListProps } from 'react-native';

import { ListCardItem } from './ListCardItem';
import { useListContentStyle } from './ScrollInsetContext';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

const INITIAL_ROW_COUNT = 12;

export interface CardSection<Item> extends SectionHeaderProps {
  key: string;
  data: Item[];
}

interface CardSectionListProps<Item> extends Pick<
  SectionListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  sections: CardSection<Item>[];
  getItemKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized list in which each section looks like one `ListCard`. */
export function CardSectionList<Item>({
  getItemKey,
  renderRow,
  ...listProps
}: CardSectionListProps<Item>): ReactElement {
  const contentStyle = useListContentStyle();

  return (
    <SectionList<Item, CardSection<Item>>
      tabIndex={0}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} action={section.action} />}
      renderItem={({ item, index, section }) => (
        <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      {...listProps}
    />
  );
}
