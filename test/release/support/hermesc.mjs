import { fromRoot } from './project.mjs';

const BINARIES = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export const machine = `${process.platform}-${process.arch}`;

/** The compiler that React Native installs, if it has one for this machine. */
export const hermesc =
  BINARIES[machine] &&
  fromRoot('node_modules/hermes-compiler/hermesc', BINARIES[machine]);
