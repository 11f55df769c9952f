import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';
import puppeteer from 'puppeteer-core';

import { scratchFolder } from '@/src/testing/serverProcess';

// Each opens a fresh browser. `run` calls a function in the page, and `click` really clicks the element that one gives.

async function firefox() {
  const browser = await puppeteer.launch({ browser: 'firefox', executablePath: '/usr/bin/firefox-esr' });
  const page = await browser.newPage();
  await page.setViewport({ width: 390, height: 844 });
  return {
    goto: (url) => page.goto(url),
    run: (task, given) => page.evaluate(task, given),
    click: async (find, given) => (await page.evaluateHandle(find, given)).click(),
    screenshot: () => page.screenshot(),
    async print(html) {
      const paper = await browser.newPage();
      await paper.setContent(html);
      const pdf = await paper.pdf({ format: 'A4' });
      await paper.close();
      return pdf;
    },
    close: () => browser.close(),
  };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function webkit() {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  let base = `http://127.0.0.1:${port}`;
  async function send(route, body, method = body ? 'POST' : 'GET') {
    const response = await fetch(base + route, { method, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await expect(() => send('/status')).toPass();
  base += `/session/${(await send('/session', { capabilities: {} })).sessionId}`;
  await send('/window/rect', { width: 450, height: 900 });
  const run = (task, given = null) =>
    send('/execute/sync', { script: `return (${task})(arguments[0])`, args: [given] });
  return {
    goto: (url) => send('/url', { url }),
    run,
    click: async (find, given) => send(`/element/${Object.values(await run(find, given))[0]}/click`, {}),
    screenshot: async () => Buffer.from(await send('/screenshot'), 'base64'),
    async print(html) {
      const [page, pdf] = ['page.html', 'page.pdf'].map((name) => path.join(scratchFolder(), name));
      writeFileSync(page, html);
      execFileSync('gjs', [path.join(__dirname, 'printInWebKit.js'), page, pdf], { stdio: 'ignore', timeout: 60_000 });
      return readFileSync(pdf);
    },
    close: () => send('', undefined, 'DELETE').finally(() => driver.kill()),
  };
}

export const DRIVERS = { WebKit: webkit, Firefox: firefox };
