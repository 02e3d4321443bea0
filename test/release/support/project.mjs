import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import plist from 'plist';

const ROOT = path.resolve(import.meta.dirname, '../../..');

export const fromRoot = (...parts) => path.resolve(ROOT, ...parts);
export const readText = file => readFileSync(fromRoot(file), 'utf8');
export const readJson = file => JSON.parse(readText(file));
export const readPlist = file => plist.parse(readText(file));

/** The first group of every match of `pattern`, without repeats. */
export const captures = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), match => match[1])),
];

export const run = promisify(execFile);

export const runReactNative = (args, env) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
