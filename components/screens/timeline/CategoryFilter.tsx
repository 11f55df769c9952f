import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Box } from '@/components/base/Box';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { filterTo } from '@/src/actions/timeline';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { ShownCategory } from '@/src/records/roster';

const SHOWN_OF_PREVIOUS = 72;
const STEP = 200;

/** One line of chips. The chosen one scrolls into view, and a mouse has arrows. */
export function CategoryFilter({
  categories,
  chosen,
}: {
  categories: ShownCategory[];
  chosen: string | null;
}): ReactElement {
  const t = useTranslate();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [widths, setWidths] = useState({ view: 0, content: 0 });
  const [chosenAt, setChosenAt] = useState(0);
  useEffect(() => {
    const x = chosen ? Math.max(0, chosenAt - SHOWN_OF_PREVIOUS) : 0;
    if (x !== offset.current) scroller.current?.scrollTo({ x, animated: false });
  }, [chosen, chosenAt, widths]);

  const arrow = (by: number): ReactElement | false =>
    widths.content > widths.view && (
      <Box className="hidden web:[@media(hover:hover)]:flex">
        <IconButton
          repeats
          size={20}
          icon={by < 0 ? 'chevron-left' : 'chevron-right'}
          label={t(by < 0 ? 'timeline.scrollBack' : 'timeline.scrollOn')}
          onPress={() => scroller.current?.scrollTo({ x: offset.current + by, animated: true })}
        />
      </Box>
    );
  const chip = ({ id, label, colour }: { id: string | null; label: string; colour?: string }): ReactElement => (
    <Chip key={id} role="radio" label={label} colour={colour} selected={id === chosen} onPress={() => filterTo(id)} />
  );

  return (
    <Box className="flex-row items-center">
      {arrow(-STEP)}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidths((known) => ({ ...known, view: layout.width }))
        }
        onContentSizeChange={(content) => content > 0 && setWidths((known) => ({ ...known, content }))}
      >
        <Box role="radiogroup" aria-label={t('timeline.filter')} className="flex-row gap-1.5">
          {chip({ id: null, label: t('timeline.all') })}
          {categories.map((category) =>
            category.id === chosen ? (
              <View
                key={category.id}
                onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setChosenAt(layout.x)}
              >
                {chip(category)}
              </View>
            ) : (
              chip(category)
            ),
          )}
        </Box>
      </ScrollView>
      {arrow(STEP)}
    </Box>
  );
}
