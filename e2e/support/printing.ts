import { extractText, getDocumentProxy } from 'unpdf';

/** Presses "Generate PDF", catches what the app hands to the print dialog, and has Chromium print it. */
export async function printReport(farmer, label = 'Generate PDF') {
  const { page } = farmer;
  const printing = page.evaluate(
    () =>
      new Promise((printed) => {
        const catchPrint = ({ target }) =>
          target.contentWindow &&
          (target.contentWindow.print = () => printed({ html: target.srcdoc, name: document.title }));
        document.addEventListener('load', catchPrint, true);
      }),
  );
  await farmer.tap(label);
  const { html, name } = await printing;

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();

  const document = await getDocumentProxy(new Uint8Array(pdf));
  const { text: pages } = await extractText(document);
  return { name, pdf, pages, size: (await document.getPage(1)).view.slice(2).map(Math.round) };
}

/** The rows of the English grids: "July 2026", the days' letters, and "24 19 Met". */
export const gridRows = (pages) =>
  [...pages.join('\n').matchAll(/^([A-Z]\w+ \d{4}) ((?:[A-Z?·–] )*)(\d+ (?:\d+|–) [A-Z][a-z ]+)$/gm)].map(
    ([, month, letters, result]) => ({ month, letters: letters.replaceAll(' ', ''), result }),
  );
