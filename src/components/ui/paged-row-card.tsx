import { useState, type ComponentProps, type ReactNode } from "react";

import { Button } from "./button";
import { RowCard } from "./card";

const PAGE_SIZE = 20;

interface PagedRowCardProps<Item> extends Omit<ComponentProps<typeof RowCard>, "children"> {
  items: Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactNode;
}

/** For rows of any number inside another scroll view, where they cannot be virtualised. */
export function PagedRowCard<Item>({
  items,
  initialCount,
  renderItem,
  ...props
}: PagedRowCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <RowCard {...props}>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${hiddenCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          variant="plainMuted"
        />
      )}
    </RowCard>
  );
}
