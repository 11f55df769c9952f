import { useState } from 'react';

import { goBack, mayDiscard, useLeave } from './useLeave';

/** Where a category's or location's form stands: on a screen of its own, or inside the entry form. */
export interface EditorExit {
  onUnsaved?: (unsaved: boolean) => void;
  onBack: (unsaved: boolean) => void;
  /** With the id, if it was saved. */
  onDone: (id: string | null) => void;
}

export function useScreenExit(): EditorExit {
  const [unsaved, setUnsaved] = useState(false);
  return { onUnsaved: setUnsaved, onBack: goBack, onDone: useLeave(unsaved) };
}

export function inlineExit(onDone: EditorExit['onDone']): EditorExit {
  return {
    onDone,
    onBack: (unsaved) => (unsaved ? void mayDiscard().then((agreed) => agreed && onDone(null)) : onDone(null)),
  };
}
