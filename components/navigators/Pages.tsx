import { Navigator } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement } from 'react';

interface Props {
  /** Screens to build while the user still looks at the first, because a first drawing takes three times as long. */
  prepared?: readonly string[];
}

const PREPARED_AFTER_MS = 1000;

function Layers({ prepared }: Props): ReactElement {
  const { state, descriptors } = Navigator.useContext();
  const [ahead, setAhead] = useState<Props['prepared']>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setAhead(prepared)), PREPARED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [prepared]);

  const front = state.routes[state.index].key;
  const [visited, setVisited] = useState([front]);
  const kept = state.routes
    .filter(({ key, name }) => key === front || visited.includes(key) || ahead?.includes(name))
    .map(({ key }) => key);
  if (!visited.includes(front)) setVisited(kept);
  return (
    <div className="box relative isolate flex-1">
      {kept.map((key) => (
        <div key={key} data-behind={key !== front || undefined} className="box absolute inset-0 bg-page">
          {descriptors[key].render()}
        </div>
      ))}
    </div>
  );
}

/**
 * A navigator's screens in a browser, which needs none of the headers, gestures and transitions that the phones' views
 * bring. A screen behind the front one keeps its layout and scroll position, and is out of every reader's reach.
 */
export function Pages(props: Props): ReactElement {
  // NavigationContent must render whenever the navigator does, and at no other time.
  'use no memo';
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Layers {...props} />
    </NavigationContent>
  );
}
