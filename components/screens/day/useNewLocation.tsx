import { useState, type ReactElement } from 'react';

import { currentRoster } from '@/src/actions/current';
import { inlineExit } from '@/src/hooks/useEditorExit';
import type { Location } from '@/src/rules/records';

import { LocationEditor } from '../herd/LocationEditor';

/** Opens the location's form, and hands on what it saves. */
export type AddLocation = (onAdded: (place: Location) => void) => void;

/** `form` stands in the screen's place while it is open, so that the screen keeps what was chosen. */
export function useNewLocation(): { form: ReactElement | null; addLocation: AddLocation } {
  const [waiting, setWaiting] = useState<{ onAdded: (place: Location) => void } | null>(null);
  const exit = inlineExit((id) => {
    const place = currentRoster().locations.find((one) => one.id === id);
    if (place) waiting?.onAdded(place);
    setWaiting(null);
  });
  return { form: waiting && <LocationEditor exit={exit} />, addLocation: (onAdded) => setWaiting({ onAdded }) };
}
