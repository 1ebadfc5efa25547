import path from 'node:path';
import {
  type AnyBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';

import {codegenConfig, version} from '../../package.json';
import {
  findCaptures,
  hasProjectFile,
  listProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from './projectFiles';

const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const TARGET_NAMES = ['Deckhand', 'DeckhandWatch'];

const project = XcodeProject.open(
  path.join(PROJECT_ROOT, 'ios/Deckhand.xcodeproj/project.pbxproj'),
);

function getTarget(targetName: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    candidate => candidate.props.name === targetName,
  );
  if (!PBXNativeTarget.is(target)) {
    throw new Error(`project.pbxproj has no native target named ${targetName}`);
  }
  return target;
}

function listPhaseFiles(phase: AnyBuildPhase): string[] {
  return phase
    .getFileReferences()
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative(PROJECT_ROOT, reference.getRealPath()))
    .sort();
}

describe.each(TARGET_NAMES)('the %s target', targetName => {
  const directory = `ios/${targetName}`;

  test('compiles exactly the sources in its directory', () => {
    const sourcePaths = listPhaseFiles(
      getTarget(targetName).getSourcesBuildPhase(),
    );

    expect(sourcePaths).toEqual(listProjectFiles(directory, /\.(swift|mm?)$/));
  });

  test('bundles every resource in its directory', () => {
    const expectedPaths = listProjectFiles(
      directory,
      /\.(storyboard|ttf|wav|xcassets|xcprivacy|xcstrings)$/,
    );

    const resourcePaths = listPhaseFiles(
      getTarget(targetName).getResourcesBuildPhase(),
    );

    expect(resourcePaths).toEqual(expect.arrayContaining(expectedPaths));
  });

  test('references no missing resource', () => {
    const resourcePaths = listPhaseFiles(
      getTarget(targetName).getResourcesBuildPhase(),
    );

    expect(resourcePaths.filter(filePath => !hasProjectFile(filePath))).toEqual(
      [],
    );
  });

  test('has the version of package.json', () => {
    expect(
      getTarget(targetName).getDefaultBuildSetting('MARKETING_VERSION'),
    ).toBe(version);
  });

  test('declares no permission usage description', () => {
    const declarations = [
      ...listProjectFiles(directory, /Info\.plist$/).map(readProjectFile),
      ...Object.keys(
        getTarget(targetName).getDefaultConfiguration().props.buildSettings,
      ),
    ];

    expect(
      findCaptures(declarations.join('\n'), /(\w+UsageDescription)/g),
    ).toEqual([]);
  });
});

describe('the phone app', () => {
  const infoPlist = readProjectFile('ios/Deckhand/Info.plist');

  test('bundles every font and sound in src/assets', () => {
    const resourcePaths = listPhaseFiles(
      getTarget('Deckhand').getResourcesBuildPhase(),
    );

    expect(resourcePaths).toEqual(
      expect.arrayContaining(listProjectFiles('src/assets', /\.(ttf|wav)$/)),
    );
  });

  test('lists exactly the text fonts and the icon font in Info.plist', () => {
    const expectedFileNames = ['src/assets', ICON_FONT_DIRECTORY]
      .flatMap(directory => listProjectFiles(directory, /\.ttf$/))
      .map(filePath => path.basename(filePath));

    const fileNames = findCaptures(infoPlist, /<string>(.+\.ttf)<\/string>/g);

    expect(fileNames.sort()).toEqual(expectedFileNames.sort());
  });

  test('defines every class that Info.plist names', () => {
    const swiftSource = listProjectFiles('ios/Deckhand', /\.swift$/)
      .map(readProjectFile)
      .join('\n');

    expect(findCaptures(swiftSource, /^final class (\w+)/gm)).toEqual(
      expect.arrayContaining(
        findCaptures(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g),
      ),
    );
  });

  test('registers every module class in codegenConfig', () => {
    const classNames = listProjectFiles('ios/Deckhand', /Module\.mm$/).flatMap(
      filePath =>
        findCaptures(readProjectFile(filePath), /@implementation (\w+)/g),
    );

    expect(Object.values(codegenConfig.ios.modulesProvider).sort()).toEqual(
      classNames.sort(),
    );
  });

  test('has a bridging header, which exposes its Swift classes to the modules', () => {
    const {buildSettings} =
      getTarget('Deckhand').getDefaultConfiguration().props;
    const headerPath = Reflect.get(buildSettings, 'SWIFT_OBJC_BRIDGING_HEADER');

    expect(hasProjectFile(`ios/${String(headerPath)}`)).toBe(true);
  });

  test('excludes its storage from backup', () => {
    expect(infoPlist).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });
});
