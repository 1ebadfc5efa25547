import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from '@playwright/test';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .map(directory => join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};
