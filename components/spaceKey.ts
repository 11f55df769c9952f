interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** In a browser, Pressable answers the space bar only in the role of a button. Phones ignore this prop. */
export function onSpaceKey(press: () => void): object {
  return {
    onKeyDown(event: KeyPress): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
