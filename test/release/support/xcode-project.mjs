import { captures, fromRoot, readText } from './project.mjs';

// Xcode and CocoaPods both write one file reference or setting a line.
const project = readText('ios/Lampejo.xcodeproj/project.pbxproj');

export const definedIds = captures(project, /^\t\t([\dA-F]{24})\b.* = \{/gm);
export const mentionedIds = captures(project, /\b([\dA-F]{24})\b/g);

/** The files that the project refers to, less those that `pod install` writes. */
export const referencedFiles = captures(
  project,
  /isa = PBXFileReference;.* path = "?(.+?)"?; sourceTree = "<group>"/g,
)
  .filter(file => !file.startsWith('Target Support Files/'))
  .map(file => fromRoot('ios', file));

export const fileNamesInPhase = phase =>
  captures(project, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));

/** The distinct values that a build setting takes across configurations. */
export const settingValues = name =>
  captures(project, new RegExp(`\\t${name} = "?(.+?)"?;`, 'g'));
