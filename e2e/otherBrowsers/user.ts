import { expect } from '@playwright/test';

// In the page: the last control in front whose name begins so.
function control(name) {
  const nameOf = (one) => one.ariaLabel || one.title || one.innerText || '';
  const front = document.querySelector('[role=dialog]') ?? document;
  const found = [...front.querySelectorAll('button, input, textarea')].findLast(
    (one) => !one.closest('[data-behind]') && !one.disabled && nameOf(one).trim().startsWith(name),
  );
  if (!found) throw new Error(`No control "${name}"`);
  found.scrollIntoView({ block: 'center' });
  return found;
}

function shownText() {
  const names = [...document.querySelectorAll('button')].filter((one) => !one.closest('[data-behind]'));
  return [document.body.innerText, ...names.map((one) => one.ariaLabel || one.title)].join('\n');
}

/** In the page: stands in for the system's download, file and print dialogs, which no driver reaches. */
function catchDialogs(file) {
  URL.createObjectURL = (blob) => {
    const reader = Object.assign(new FileReader(), { onload: () => (window.saved = reader.result.split(',')[1]) });
    if (blob.type === 'application/zip') reader.readAsDataURL(blob);
    return '#';
  };
  HTMLAnchorElement.prototype.click = () => undefined;
  const pick = (event) => {
    if (event.target.type !== 'file') return;
    event.preventDefault();
    const picked = new DataTransfer();
    picked.items.add(new File([Uint8Array.from(atob(file), (letter) => letter.charCodeAt(0))], 'backup'));
    event.target.files = picked.files;
    setTimeout(() => event.target.dispatchEvent(new Event('change')));
  };
  document.addEventListener('click', pick, true);
  const catchPrint = ({ target }) =>
    target.contentWindow && (target.contentWindow.print = () => (window.printed = target.srcdoc));
  document.addEventListener('load', catchPrint, true);
}

const PATIENCE = { timeout: 20_000 };
/** Longer than a double tap. */
const BETWEEN_TAPS_MS = 400;

export function userOf(browser) {
  async function tap(name) {
    await new Promise((waited) => setTimeout(waited, BETWEEN_TAPS_MS));
    await expect(() => browser.click(control, name)).toPass(PATIENCE);
  }
  async function caught(name) {
    await expect.poll(() => browser.run((key) => !!window[key], name), PATIENCE).toBe(true);
    return browser.run((key) => window[key], name);
  }
  return {
    tap,
    caught,
    async type(label, text) {
      await tap(label);
      await browser.run((typed) => document.execCommand('insertText', false, typed), text);
    },
    text: () => browser.run(shownText),
    sees: (text) => expect.poll(() => browser.run(shownText), PATIENCE).toMatch(text),
    catchDialogs: (file = Buffer.alloc(0)) => browser.run(catchDialogs, file.toString('base64')),
  };
}
